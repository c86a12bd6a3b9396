import BookAction from "../../components/appointments/BookAction";
import LotPicker from "../../components/appointments/LotPicker";
import SlotPicker from "../../components/appointments/SlotPicker";
import Sheet from "../../components/Sheet";
import { useBooking } from "../../hooks/appointments/appointments";
import { APPOINTMENT_KINDS, appointmentOf } from "../../utils/appointments";

/** Books maintenance or the return at a lot. Mount it to open it. */
export default function BookingSheet({ subscription, kind, onClose }) {
  const earlier = appointmentOf(subscription, kind);
  const booking = useBooking({ subscription, kind, earlier, onBooked: onClose });
  return (
    <Sheet
      visible
      title={APPOINTMENT_KINDS[kind].action}
      onClose={onClose}
      footer={<BookAction kind={kind} booking={booking} />}
    >
      <SlotPicker booking={booking} />
      <LotPicker booking={booking} />
    </Sheet>
  );
}
