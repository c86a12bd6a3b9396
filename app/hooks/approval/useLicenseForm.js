import { useState } from "react";
import { api } from "../../api";
import { parseTypedDay, toTypedDay } from "../../utils/typedDay";
import useServerForm from "../useServerForm";
import useIsExpired from "./useIsExpired";
import { rememberScan } from "./useLatestScan";
import useLicensePhotos from "./useLicensePhotos";

const BLANK = { fullName: "", licenseNumber: "", dob: "", expiry: "", issuingState: "" };

/** One attempt at approval: the photos, the details read or typed, and sending them. */
export default function useLicenseForm({ onSubmitted }) {
  const [typing, setTyping] = useState(false);
  const isExpired = useIsExpired();

  const license = useLicensePhotos({
    onRead({ fullName, licenseNumber, dob, expiry, issuingState }) {
      details.clearError();
      details.form.reset({
        fullName,
        licenseNumber,
        dob: toTypedDay(dob),
        expiry: toTypedDay(expiry),
        issuingState,
      });
    },
  });

  async function send(values) {
    const [frontImageRef, backImageRef] = await license.uploadBoth();
    const scan = await api.submitLicenseScan({
      frontImageRef,
      backImageRef,
      barcode: license.photos.back.barcode,
      fullName: values.fullName.trim(),
      licenseNumber: values.licenseNumber.trim(),
      dob: parseTypedDay(values.dob),
      expiry: parseTypedDay(values.expiry),
      issuingState: values.issuingState.trim().toUpperCase(),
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

  const { fields, refuse } = license.reading ?? {};
  const expired = Boolean(fields) && isExpired(fields.expiry);
  const blocked = expired || refuse === "id_card";
  const showsDetails = !blocked && (Boolean(fields) || typing);

  return {
    ...license,
    details,
    isExpired,
    expired,
    blocked,
    showsDetails,
    typing,
    startOver() {
      license.clear();
      details.form.reset(BLANK);
      setTyping(false);
    },
    startTyping: () => setTyping(true),
  };
}
