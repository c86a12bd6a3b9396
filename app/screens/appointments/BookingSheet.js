import { useState } from "react";
import BookAction from "../../components/appointments/BookAction";
import LotPicker from "../../components/appointments/LotPicker";
import SlotPicker from "../../components/appointments/SlotPicker";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import Sheet from "../../components/Sheet";
import { useBooking } from "../../hooks/appointments/appointments";
import { APPOINTMENT_KINDS, appointmentOf } from "../../utils/appointments";
import { formatMeeting } from "../../utils/times";

/** Books maintenance or the return at a lot. Mount it to open it. */
export default function BookingSheet({ subscription, kind, onClose }) {
  const current = appointmentOf(subscription, kind);
  const [booked, setBooked] = useState(false);
  const booking = useBooking({
    subscription,
    kind,
    earlier: current,
    onBooked: () => setBooked(true),
  });
  const whenAndWhere =
    current && `${formatMeeting(current.slotStart, subscription.timeZone)}, at ${current.lotName}`;
  return (
    <Sheet
      visible
      title={APPOINTMENT_KINDS[kind].action}
      onClose={onClose}
      footer={
        booked ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <BookAction kind={kind} booking={booking} />
        )
      }
    >
      {booked ? (
        <Notice tone="live" icon="checkmark-circle" title="You're booked" message={whenAndWhere} />
      ) : (
        <>
          {current && !current.missed && (
            <Notice title="This replaces your booking" message={whenAndWhere} />
          )}
          <SlotPicker booking={booking} />
          <LotPicker booking={booking} />
        </>
      )}
    </Sheet>
  );
}
