import { vehicleName } from "../../../rules/vehicle.js";
import { notify } from "../notifications/notify.js";
import { amend, raiseFlag, todayFor, withSubscription } from "../subscriptions/subscriptions.js";

const flagIfOverdue = (ctx, id) =>
  withSubscription(ctx, id, async (trx, subscription, user) => {
    // Whatever changed the return date since this fell due has set the next time itself.
    if (!subscription.overdueAt || subscription.returnDate >= todayFor(ctx, subscription)) return;
    await amend(trx, subscription, { overdueAt: null });
    await raiseFlag(trx, subscription, "overdue");
    await notify(ctx, trx, user, {
      kind: "return_overdue",
      title: `The ${vehicleName(subscription.vehicle)} is overdue`,
      body: "Please return it or chat with us. Extra days are billed by the day.",
    });
  });

export const handoverJobs = [{ table: "subscriptions", column: "overdueAt", run: flagIfOverdue }];
