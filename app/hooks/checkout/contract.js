import { useState } from "react";
import { create } from "zustand";
import { isLongEnough } from "../../../rules/signature";
import { api } from "../../api";
import { useDialog } from "../../context/DialogContext";
import { useSession } from "../../stores/session";
import { openDocument } from "../../utils/openDocument";
import { acceptSubscription, refreshSubscriptions } from "../subscriptions/subscriptions";
import useAction from "../useAction";
import { useServerQuery } from "../useServerQuery";
import { offerScan } from "./startRefusals";

/** The text to sign, and whether it has `changed` since the user first saw it. */
export function useContract(subscriptionId) {
  const query = useServerQuery({
    key: ["subscriptions", subscriptionId, "contract"],
    queryFn: () => api.getContract(subscriptionId),
    gcTime: 0,
  });
  const textHash = query.data?.textHash;
  const [firstHash, setFirstHash] = useState(textHash);
  if (textHash && !firstHash) setFirstHash(textHash);
  return { query, contract: query.data, changed: Boolean(firstHash) && textHash !== firstHash };
}

const BLANK = { read: false, consent: false, strokes: [] };

// Kept in memory only, so that Back loses nothing. It belongs to one text of one subscription.
const useProgress = create(() => ({ ...BLANK, key: null }));
const forget = () => useProgress.setState({ ...BLANK, key: null });
useSession.subscribe((now, before) => now.userId !== before.userId && forget());

function whatIsMissing({ read, consent, strokes }) {
  if (!read) return "Scroll to the end of the terms to sign.";
  if (strokes.length === 0) return "Draw your signature on the pad.";
  if (!isLongEnough(strokes)) return "That mark is too short. Sign in full.";
  return consent ? null : "Tick the box above the pad to agree.";
}

/** Reading, consent and strokes for a contract. `missing` says why it can't be accepted yet. */
export function useSigning({ id, vehicleId }, contract) {
  const dialog = useDialog();
  const key = `${id} ${contract?.textHash}`;
  const own = (kept) => (kept.key === key ? kept : BLANK);
  const progress = useProgress(own);
  const update = (changes) => useProgress.setState((kept) => ({ ...own(kept), ...changes, key }));

  async function explain(error) {
    // The signature may have arrived with only its answer lost.
    const refreshed = refreshSubscriptions();
    if (["terms_changed", "hold_expired", "wrong_state"].includes(error.code)) await refreshed;
    else if (["license_expired", "not_approved"].includes(error.code)) {
      await offerScan(dialog, error, vehicleId);
    } else return false;
    return true;
  }

  async function sign() {
    const { termsVersion, textHash } = contract;
    const { strokes, consent } = progress;
    await acceptSubscription(
      await api.signContract(id, { strokes, consent, termsVersion, textHash }),
    );
    forget();
  }

  const accept = useAction(sign, {
    onError: explain,
    errorTitle: "Your signature is still on the pad",
    offlineMessage: "Signing needs a connection. Your signature stays on the pad until then.",
  });
  return { ...progress, update, accept, missing: whatIsMissing(progress) };
}

/** `run(subscriptionId)` opens the signed PDF. */
export function useOpenContract() {
  return useAction((id) => openDocument(async () => (await api.createContractLink(id)).url), {
    errorTitle: "We couldn't open your contract",
    offlineMessage: "Opening your contract needs a connection. Reconnect and try again.",
  });
}
