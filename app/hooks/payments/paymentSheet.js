import { useEffect, useEffectEvent, useState } from "react";
import { api } from "../../api";
import { useOnline } from "../../stores/connection";
import useAction from "../useAction";
import { useServerQuery } from "../useServerQuery";

const POLL_MS = { confirmed: 1000, waiting: 4000, inDoubt: 15_000 };

/** A bank debit stays pending for days, but the sheet has done its part. */
const isOver = (result) => Boolean(result && (result.status !== "pending" || result.processing));

/** Has the server ask the provider about a payment, sooner than its sweep would. */
export function useAskProvider(paymentId) {
  useServerQuery({
    key: ["payment-in-doubt", paymentId],
    queryFn: () => api.getPayment(paymentId),
    enabled: Boolean(paymentId),
    refetchInterval: POLL_MS.inDoubt,
    gcTime: 0,
  });
}

/**
 * Presents the provider's sheet and asks our server how it went: the sheet's word is only a hint.
 * - `open()` answers `{ id, sheetUrl }`, and `check(id)` `{ status, processing?, failureMessage }`.
 * - `onResult(result)` runs once an attempt has succeeded, failed or begun processing.
 * - Other options go to the useAction behind `present`.
 * `checking` is true while money may have moved and the server has not said. `result` is the last
 * finished attempt's. Spread `sheetProps` on a PaymentSheet.
 */
export function usePaymentSheet({ open, check, onResult, ...actionOptions }) {
  const online = useOnline();
  const [attempt, setAttempt] = useState(null);
  const amend = (changes) => setAttempt((last) => ({ ...last, ...changes }));
  const opening = useAction(open, {
    ...actionOptions,
    onSuccess: ({ id, sheetUrl }) => setAttempt({ id, sheetUrl, shown: true, confirmed: false }),
  });

  const poll = useServerQuery({
    key: ["payment-sheet", attempt?.id],
    queryFn: () => check(attempt.id),
    enabled: ({ state }) => Boolean(attempt) && !isOver(state.data),
    refetchInterval: attempt?.confirmed ? POLL_MS.confirmed : POLL_MS.waiting,
    gcTime: 0,
  });
  const result = isOver(poll.data) ? poll.data : null;
  const pending = Boolean(attempt) && !result;
  const unsure = pending && (!online || poll.isError);
  const visible = pending && attempt.shown;

  const report = useEffectEvent(() => onResult?.(result));
  useEffect(() => {
    if (result) report();
  }, [result]);

  function close(changes) {
    amend({ shown: false, ...changes });
    poll.refetch();
  }

  return {
    present: opening.run,
    opening: opening.busy,
    error: opening.error,
    checking: unsure || (pending && attempt.confirmed),
    result,
    sheetProps: {
      url: attempt?.sheetUrl,
      visible,
      unsure,
      onConfirmed: () => close({ confirmed: true }),
      onClose: () => close(),
    },
  };
}
