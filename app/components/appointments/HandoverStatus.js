import { handoverOf, statusOf } from "../../utils/appointments";
import AppText from "../AppText";
import Card from "../Card";
import Stepper from "../Stepper";
import AppointmentCard from "./AppointmentCard";

const STEPS = [
  { label: "Scheduled", icon: "calendar" },
  { label: "Ready", icon: "sparkles" },
  { label: "Active", icon: "key" },
];
const DRIVING = {
  step: STEPS.length,
  title: "The car is yours",
  text: "Roadside help, maintenance and payments are in My Car.",
};
const STAGES = {
  scheduled: {
    step: 0,
    title: "We're getting your car ready",
    text: "We'll tell you when it's done. Your monthly billing starts only at the handover.",
  },
  ready: { step: 1, title: "Your car is ready", text: "Bring your driver's license." },
};

/** The timeline from scheduled to active, over the appointment while there is one. */
export default function HandoverStatus({ subscription, onChange }) {
  const { step, title, text } = STAGES[statusOf(subscription)] ?? DRIVING;
  const appointment = handoverOf(subscription);
  return (
    <>
      <Card>
        <Stepper label="Handover" steps={STEPS} current={step} />
        <AppText variant="heading" level={2} center>
          {title}
        </AppText>
        <AppText center>{text}</AppText>
      </Card>
      {appointment && (
        <AppointmentCard
          appointment={appointment}
          timeZone={subscription.timeZone}
          onChange={onChange}
        />
      )}
    </>
  );
}
