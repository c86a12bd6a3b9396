import { useState } from "react";
import { formatDay } from "../../../rules/days";
import { vehicleName } from "../../../rules/vehicle";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import RemainingBills from "../../components/handover/RemainingBills";
import Notice from "../../components/Notice";
import PromoBanner from "../../components/PromoBanner";
import { useDialog } from "../../context/DialogContext";
import { useNotice, useReturnQuote } from "../../hooks/handover/notice";
import { goTo } from "../../routing/navigate";
import { serverNow, useOnline } from "../../stores/connection";
import { appointmentOf } from "../../utils/appointments";
import { overdueWords } from "../../utils/standingWords";
import { formatMeeting } from "../../utils/times";
import BookedAppointment from "../appointments/BookedAppointment";
import BookingSheet from "../appointments/BookingSheet";

function CancelNotice({ subscription }) {
  const { noticeCancelDeadline: deadline, timeZone } = subscription;
  const dialog = useDialog();
  const { cancel } = useNotice(subscription);

  async function handleCancel() {
    const sure = await dialog.confirm({
      icon: "car-sport-outline",
      title: "Keep the car?",
      message: "Monthly billing carries on, and any drop-off you booked is cancelled.",
      confirmLabel: "Keep the car",
      cancelLabel: "Still return it",
    });
    if (sure) await cancel.run();
  }

  if (serverNow() >= Date.parse(deadline)) {
    return (
      <>
        <AppText variant="support" center>
          It's too late to cancel this notice. If your plans have changed, tell us.
        </AppText>
        <Button variant="outline" label="Chat with us" onPress={() => goTo("Chat")} />
      </>
    );
  }
  return (
    <>
      <AppText variant="support" center>
        You can change your mind until {formatMeeting(deadline, timeZone)}.
      </AppText>
      <Button variant="outline" label="Cancel notice" busy={cancel.busy} onPress={handleCancel} />
    </>
  );
}

export default function NoticeGiven({ subscription }) {
  const { returnDate, overdue, vehicle, timeZone } = subscription;
  const quote = useReturnQuote(subscription, returnDate);
  const online = useOnline();
  const [booking, setBooking] = useState(false);
  const dropOff = appointmentOf(subscription, "return");
  const book = () => setBooking(true);

  return (
    <>
      <Notice
        tone={overdue ? "failed" : "live"}
        icon={overdue ? "alert-circle" : "checkmark-circle"}
        title={`${overdue ? "It was due back on" : "Notice given for"} ${formatDay(returnDate)}`}
        message={
          overdue
            ? `Please bring the ${vehicleName(vehicle)} back. ${overdueWords(subscription).message}`
            : `The ${vehicleName(vehicle)} and its roadside help are yours until then.`
        }
      />
      {dropOff ? (
        <BookedAppointment appointment={dropOff} timeZone={timeZone} onChange={book} />
      ) : (
        <PromoBanner
          look="accent"
          icon="calendar-outline"
          title="Book a drop-off time"
          message="Choose a lot, and we'll expect you."
          onPress={book}
        />
      )}
      {online && <RemainingBills quote={quote} today={subscription.today} />}
      <CancelNotice subscription={subscription} />
      {booking && (
        <BookingSheet subscription={subscription} kind="return" onClose={() => setBooking(false)} />
      )}
    </>
  );
}
