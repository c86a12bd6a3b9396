import AppointmentCard from "../../components/appointments/AppointmentCard";
import { useCancelAppointment } from "../../hooks/appointments/appointments";

/** A maintenance or return appointment, which unlike a handover can be cancelled. */
export default function BookedAppointment(props) {
  const { cancel, busy } = useCancelAppointment();
  return (
    <AppointmentCard {...props} cancelling={busy} onCancel={() => cancel(props.appointment)} />
  );
}
