import { useState } from "react";
import { formatDay } from "../../../rules/days";
import { NOTICE_DAYS } from "../../../rules/notice";
import CarSummary from "../../components/myCar/CarSummary";
import Columns from "../../components/myCar/Columns";
import Plan from "../../components/myCar/Plan";
import Shortcuts from "../../components/myCar/Shortcuts";
import { goTo } from "../../navigation/navigate";
import BookedAppointment from "./BookedAppointment";
import BookingSheet from "./BookingSheet";
import Papers from "./Papers";
import RoadsideSheet from "./RoadsideSheet";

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
