import { subscriptionsInView } from "../../../rules/standing.js";

export default function standing(world) {
  return {
    getStanding() {
      const user = world.requireUser();
      const own = world.subscriptionsOf(user).map(world.withRestart);
      const lastReturned = own.findLast(({ state }) => state === "returned");
      return {
        ...subscriptionsInView({ newest: own.at(-1), lastReturned }, new Date(world.now)),
        approvalStatus: user.approvalStatus,
        driverLinkStatus: user.driverLinkStatus,
        unreadReplies: world.messages.filter(
          ({ userId, fromAgent, status }) => userId === user.id && fromAgent && status === "sent",
        ).length,
      };
    },
  };
}
