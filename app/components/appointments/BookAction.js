import { APPOINTMENT_KINDS } from "../../utils/appointments";
import { formatWeekday } from "../../utils/times";
import ErrorNotice from "../ErrorNotice";
import TotalAction from "../TotalAction";

/** The foot of a booking: the chosen time beside the button, under any refusal. */
export default function BookAction({ kind, booking: { slot, submit, busy, error } }) {
  return (
    <>
      <ErrorNotice error={error} />
      <TotalAction
        caption={slot ? formatWeekday(slot.day) : "Time"}
        total={slot?.time ?? "–"}
        label={APPOINTMENT_KINDS[kind].action}
        disabled={!slot}
        busy={busy}
        onPress={submit}
      />
    </>
  );
}
