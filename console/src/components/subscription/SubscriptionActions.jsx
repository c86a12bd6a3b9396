import { Button, Checkbox, TextInput } from "@mantine/core";
import { isNotEmpty } from "@mantine/form";
import { addDays, formatDay } from "../../../../rules/days.js";
import { fleetFieldError } from "../../../../rules/fleet.js";
import { formatExactMoney } from "../../../../rules/money.js";
import { AWAITING_HANDOVER_STATES } from "../../../../rules/subscription-states.js";
import { formatMiles, vehicleName } from "../../../../rules/vehicle.js";
import { post } from "../../api/client.js";
import { nameOf } from "../../utils/format.js";
import askFirst from "../askFirst.jsx";
import NumberField from "../NumberField.jsx";
import IdentityCheck from "./IdentityCheck.jsx";

const odometerRule = (miles) => fleetFieldError("mileage", miles);
const dayRule = isNotEmpty("Choose a day.");

const odometerField = (form, { odometer }) => (
  <NumberField
    form={form}
    name="odometer"
    label="Odometer"
    description={`Last read at ${formatMiles(odometer)}.`}
  />
);

// Each is a call under /staff/subscriptions/:id, with when it is on offer and what it asks first.
const ACTIONS = {
  cancel: {
    button: "Cancel and refund",
    variant: "caution",
    when: ({ state }) => AWAITING_HANDOVER_STATES.includes(state),
    dialog: ({ customer, upfrontCents, vehicle }) => ({
      title: "Cancel this subscription?",
      explanation: `${nameOf(customer)} gets back ${formatExactMoney(upfrontCents)}, and the ${vehicleName(vehicle)} is listed again. This cannot be undone.`,
      label: `Refund ${formatExactMoney(upfrontCents)}`,
      variant: "danger",
      done: "The subscription is cancelled. Its refund shows under Payments.",
    }),
  },
  "clear-flag": {
    button: "Clear flag",
    variant: "default",
    when: ({ flagged }) => flagged,
    dialog: () => ({
      title: "Clear the flag?",
      explanation: "The subscription leaves the queue. Whatever is owed stays owed.",
      done: "The flag is cleared.",
    }),
  },
  ready: {
    button: "Mark ready",
    variant: "dark",
    when: ({ state, readyAt }) => state === "scheduled" && !readyAt,
    dialog: ({ customer, vehicle }) => ({
      title: "Is the car ready?",
      explanation: `${nameOf(customer)} is told that the ${vehicleName(vehicle)} is ready.`,
      done: "The customer has been told.",
    }),
  },
  handover: {
    button: "Hand over",
    when: ({ state }) => state === "scheduled",
    dialog: (subscription) => ({
      title: "Hand over the car",
      explanation: "Billing starts today. This cannot be undone.",
      size: 520,
      values: { odometer: subscription.odometer, compared: false },
      validate: {
        odometer: odometerRule,
        compared: isNotEmpty("Compare the card with the photo first."),
      },
      fields: (form) => (
        <>
          <IdentityCheck subscription={subscription} />
          {odometerField(form, subscription)}
          <Checkbox
            label="The card and the person match this photo"
            {...form.getInputProps("compared", { type: "checkbox" })}
          />
        </>
      ),
      label: "Confirm handover",
      done: "The car is handed over.",
    }),
  },
  extend: {
    button: "Extend return date",
    variant: "default",
    when: ({ state }) => state === "returning",
    dialog: ({ returnDate }) => ({
      title: "Extend the return date",
      explanation: `The car is due on ${formatDay(returnDate)}. The extra days are billed by the day, and the date cannot be moved back.`,
      values: { returnDate: "" },
      validate: { returnDate: dayRule },
      fields: (form) => (
        <TextInput
          type="date"
          label="New return date"
          min={addDays(returnDate, 1)}
          data-autofocus
          {...form.getInputProps("returnDate")}
        />
      ),
      label: "Extend",
      done: "The return date is moved.",
    }),
  },
  return: {
    button: "Take back",
    when: ({ state }) => state === "returning",
    dialog: (subscription) => ({
      title: "Take back the car",
      explanation: `Billing ends on ${formatDay(subscription.returnDate)}, or on the day it came back if that is later. The car goes into service. This cannot be undone.`,
      values: { odometer: null, returnedOn: subscription.today },
      validate: { odometer: odometerRule, returnedOn: dayRule },
      fields: (form) => (
        <>
          {odometerField(form, subscription)}
          <TextInput
            type="date"
            label="Returned on"
            max={subscription.today}
            {...form.getInputProps("returnedOn")}
          />
        </>
      ),
      label: "Confirm return",
      done: "The car is back.",
    }),
  },
};

export default function SubscriptionActions({ subscription }) {
  const offered = Object.entries(ACTIONS).filter(([, { when }]) => when(subscription));
  return offered.map(([path, { button, variant, dialog }]) => {
    const submit = ({ compared, ...body }) =>
      post(`/staff/subscriptions/${subscription.id}/${path}`, body);
    return (
      <Button
        key={path}
        variant={variant}
        onClick={() => askFirst({ label: button, submit, ...dialog(subscription) })}
      >
        {button}
      </Button>
    );
  });
}
