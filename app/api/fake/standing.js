import { totalOf } from "../../../rules/money.js";
import { nextChargeOf, subscriptionsInView } from "../../../rules/standing.js";
import { DECLINED } from "./billing.js";

export default function standing(world) {
  return {
    getStanding() {
      const user = world.requireUser();
      const own = world.subscriptionsOf(user).map(world.withRestart).reverse();
      const unpaid = own.flatMap((subscription) => world.ledgerOf(subscription).owed);
      return {
        ...subscriptionsInView(own, new Date(world.now)),
        money: {
          ...world.balanceOf(user),
          unpaidCents: totalOf(unpaid),
          failureMessage: unpaid.length > 0 ? DECLINED : null,
          checkingPaymentId: null,
          nextCharge: nextChargeOf(own),
        },
        approvalStatus: user.approvalStatus,
        licenseExpired:
          world.scansOf(user).find(({ decision }) => decision === "approved")?.expired ?? false,
        driverLinkStatus: user.driverLinkStatus,
        unreadReplies: world.messages.filter(
          ({ userId, fromAgent, status }) => userId === user.id && fromAgent && status === "sent",
        ).length,
      };
    },
  };
}
