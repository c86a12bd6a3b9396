import { OPEN_STATES } from "../../../rules/subscription-states";
import { queryClient } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";

/** Shows the answer to a write at once. A slower read from before the write cannot undo it. */
export default async function acceptSubscription(subscription) {
  const ownKey = accountKey("subscriptions", subscription.id);
  const currentKey = accountKey("subscriptions", "current");
  await Promise.all(
    [ownKey, currentKey].map((queryKey) => queryClient.cancelQueries({ queryKey })),
  );
  queryClient.setQueryData(ownKey, subscription);
  queryClient.setQueryData(currentKey, (current) => {
    if (OPEN_STATES.includes(subscription.state)) return subscription;
    return current?.id === subscription.id ? null : current;
  });
}
