import { useEffect, useEffectEvent, useRef } from "react";
import { navigationRef } from "../../routing/navigate";
import { refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { refreshMe } from "../accounts/me";
import { refreshCars } from "../catalog/vehicles";
import { useAskProvider } from "../payments/paymentSheet";
import { useStanding } from "./subscriptions";

const POLL_MS = { busy: 5000, quiet: 15_000 };

const isQuiet = (standing) => !standing?.subscription && !standing?.money.pendingStage;

/** Runs `react` when a value that was known becomes another. */
function useChange(value, react) {
  const known = useRef(value);
  const onChange = useEffectEvent(react);
  useEffect(() => {
    if (known.current !== undefined && value !== known.current) onChange();
    known.current = value;
  }, [value]);
}

/** Follows the user's standing, and refetches whatever a change in it has outdated. */
export default function useStandingWatch() {
  const standing = useStanding({
    refetchInterval: ({ state }) => (isQuiet(state.data) ? POLL_MS.quiet : POLL_MS.busy),
  }).data;
  useAskProvider(standing?.money.checkingPaymentId);

  useChange(standing, () => {
    refreshQueries(accountKey("billing"));
    refreshQueries(accountKey("subscriptions", "history"));
  });
  useChange(standing && `${standing.approvalStatus} ${standing.driverLinkStatus}`, refreshMe);
  useChange(standing && `${standing.subscription?.vehicleId}`, () => {
    // Checkout has a poor connection to itself, and refreshes the cars when it is left.
    if (navigationRef.getCurrentRoute()?.name !== "Checkout") refreshCars();
  });
}
