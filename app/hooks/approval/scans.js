import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { api } from "../../api";
import { queryClient } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { currentUser } from "../../stores/user";
import { parseTypedDay, toTypedDay } from "../../utils/typedDay";
import { refreshMe, useMe } from "../accounts/me";
import { useMarkets } from "../catalog/markets";
import useServerForm from "../useServerForm";
import { useServerQuery } from "../useServerQuery";
import { useLicensePhotos } from "./licensePhotos";

const KEY = "latest-license-scan";
const POLL_MS = 3000;

/** The user comes first, so that Start already works when a decision shows. */
async function fetchLatestScan() {
  const [scan = null] = (await api.listLicenseScans({ limit: 1 })).items;
  const { approvalStatus, approvedMonthlyLimitCents } = currentUser() ?? {};
  if (scan && (scan.decision !== approvalStatus || scan.limitCents !== approvedMonthlyLimitCents))
    await refreshMe();
  return scan;
}

export async function rememberScan(scan) {
  const key = accountKey(KEY);
  await refreshMe();
  await queryClient.cancelQueries({ queryKey: key });
  queryClient.setQueryData(key, scan);
}

/**
 * The user's newest LicenseScan or null. An agent can change any decision and a license can
 * run out, so it is watched while shown and forgotten afterwards.
 */
export function useLatestScan() {
  return useServerQuery({
    key: [KEY],
    queryFn: fetchLatestScan,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: useIsFocused() && POLL_MS,
  });
}

const FALLBACK_MARKET = "chicago";

/** Tells whether an expiry day has passed in the user's market. The device's clock has no say. */
export function useIsExpired() {
  const marketId = useMe().data?.marketId ?? FALLBACK_MARKET;
  const today = useMarkets().data?.find(({ id }) => id === marketId)?.today;
  return (expiry) => expiry < today;
}

const BLANK = { fullName: "", licenseNumber: "", dob: "", expiry: "", issuingState: "" };

const formValuesOf = ({ fullName, licenseNumber, dob, expiry, issuingState }) => ({
  fullName,
  licenseNumber,
  dob: toTypedDay(dob),
  expiry: toTypedDay(expiry),
  issuingState,
});

/** One attempt at approval: the photos, the details read or typed, and sending them. */
export function useLicenseForm({ replacesApproval, onSubmitted }) {
  const [typing, setTyping] = useState(false);
  const isExpired = useIsExpired();

  const filledFromCard = useRef(false);

  function fillForm(card) {
    filledFromCard.current = Boolean(card);
    details.clearError();
    details.form.reset(card ? formValuesOf(card) : BLANK);
    setTyping(false);
  }

  // What was typed by hand outlasts a retake. What another photo gave does not.
  const license = useLicensePhotos({
    onRead: (card) => (card || filledFromCard.current) && fillForm(card),
  });

  async function send(values) {
    const [frontImageRef, backImageRef] = await license.uploadBoth();
    const scan = await api.submitLicenseScan({
      frontImageRef,
      backImageRef,
      keepApproval: !replacesApproval,
      ...values,
      dob: parseTypedDay(values.dob),
      expiry: parseTypedDay(values.expiry),
    });
    await rememberScan(scan);
  }

  const details = useServerForm({
    defaultValues: BLANK,
    send,
    onSuccess: onSubmitted,
    fieldForCode: { license_expired: "expiry" },
    offlineMessage: "You're offline. Reconnect and submit again.",
  });

  const read = license.reading ?? {};
  const seen = license.photos.back?.seen ?? {};
  const card = read.fields ?? seen.fields;
  const expiredOn = card && isExpired(card.expiry) ? card.expiry : null;
  const idCard = [read.refuse, seen.refuse].includes("id_card");
  const blocked = Boolean(expiredOn) || idCard;
  const showsDetails = !blocked && (typing || Boolean(card && !read.refuse));

  return {
    ...license,
    details,
    isExpired,
    expiredOn,
    idCard,
    blocked,
    showsDetails,
    // Not before the server has looked, since a photo that it cannot read is best retaken now.
    canSubmit: showsDetails && Boolean(license.photos.front && (read.fields ?? read.refuse)),
    typing,
    startOver() {
      license.clear();
      fillForm(null);
    },
    startTyping: () => setTyping(true),
  };
}
