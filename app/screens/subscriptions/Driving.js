import { useState } from "react";
import { formatDay } from "../../../rules/days";
import { NOTICE_DAYS } from "../../../rules/notice";
import OpenRequest from "../../components/roadside/OpenRequest";
import CarSummary from "../../components/subscriptions/CarSummary";
import Columns from "../../components/subscriptions/Columns";
import Plan from "../../components/subscriptions/Plan";
import Shortcuts from "../../components/subscriptions/Shortcuts";
import { goTo } from "../../routing/navigate";
import BookedAppointment from "../appointments/BookedAppointment";
import BookingSheet from "../appointments/BookingSheet";
import RoadsideSheet from "../roadside/RoadsideSheet";
import Papers from "./Papers";

/** My Car while the user has the car: active or returning. */
export default function Driving({ subscription }) {
  const { appointments, returnDate, timeZone } = subscription;
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const shortcuts = [
    {
      look: "urgent",
      icon: "help-buoy",
      title: "Roadside Help",
      caption: "Day and night",
      onPress: () => setSheet("roadside"),
    },
    {
      icon: "construct",
      title: "Book Maintenance",
      caption: "Included",
      onPress: () => setSheet("maintenance"),
    },
    {
      icon: "arrow-undo",
      title: "Return Car",
      caption: returnDate ? `Due ${formatDay(returnDate)}` : `${NOTICE_DAYS} days' notice`,
      onPress: () => goTo("Return"),
    },
    { icon: "chatbubble", title: "Chat", caption: "Ask our team", onPress: () => goTo("Chat") },
  ];

  return (
    <Columns
      first={
        <>
          {sheet !== "roadside" && <OpenRequest request={subscription.roadsideRequest} />}
          <CarSummary subscription={subscription} />
          <Shortcuts shortcuts={shortcuts} />
        </>
      }
    >
      {appointments.map((appointment) => (
        <BookedAppointment
          key={appointment.id}
          appointment={appointment}
          timeZone={timeZone}
          onChange={() => setSheet(appointment.kind)}
        />
      ))}
      <Plan subscription={subscription} />
      <Papers subscription={subscription} />
      {sheet === "roadside" && <RoadsideSheet subscription={subscription} onClose={close} />}
      {sheet && sheet !== "roadside" && (
        <BookingSheet subscription={subscription} kind={sheet} onClose={close} />
      )}
    </Columns>
  );
}
