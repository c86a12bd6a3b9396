import { Button, Checkbox } from "@mantine/core";
import { isNotEmpty } from "@mantine/form";
import { formatExactMoney } from "../../../../rules/money.js";
import { AWAITING_HANDOVER_STATES } from "../../../../rules/subscription-states.js";
import { vehicleName } from "../../../../rules/vehicle.js";
import { post } from "../../api/client.js";
import { nameOf } from "../../utils/format.js";
import askFirst from "../askFirst.jsx";
import ReasonField, { reasonRule } from "../ReasonField.jsx";
import { ENDING_ACTIONS } from "./endingActions.jsx";
import IdentityCheck from "./IdentityCheck.jsx";
import OdometerField, { odometerRules } from "./OdometerField.jsx";

// Each is a call under /staff/subscriptions/:id, with when it is on offer and what it asks first.
const ACTIONS = {
  cancel: {
    button: "Cancel and refund",
    variant: "caution",
    when: ({ state }) => AWAITING_HANDOVER_STATES.includes(state),
    dialog: ({ customer, refundableCents, vehicle }) => {
      const amount = refundableCents > 0 && formatExactMoney(refundableCents);
      const money = amount
        ? `We ask the provider to refund ${amount} to ${nameOf(customer)}.`
        : `There is no payment to refund, and ${nameOf(customer)} will owe nothing for it.`;
      return {
        title: "Cancel this subscription?",
        explanation: `${money} The ${vehicleName(vehicle)} is listed again. This cannot be undone.`,
        label: amount ? `Refund ${amount}` : "Cancel subscription",
        variant: "danger",
        done: `The subscription is cancelled.${amount ? " Payments shows how the refund stands." : ""}`,
      };
    },
  },
  "clear-flag": {
    button: "Clear flag",
    variant: "default",
    when: ({ flagged }) => flagged,
    dialog: ({ flags }) => ({
      title: "Clear the flag?",
      seen: { flags },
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
      values: { odometer: subscription.odometer, checkedReading: null, compared: false },
      validate: {
        ...odometerRules(subscription),
        compared: isNotEmpty("Compare the card with the photo first."),
      },
      fields: (form) => (
        <>
          <IdentityCheck subscription={subscription} />
          <OdometerField form={form} subscription={subscription} />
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
  odometer: {
    button: "Correct odometer",
    variant: "default",
    when: ({ startDate }) => Boolean(startDate),
    dialog: (subscription) => ({
      title: "Correct the odometer reading",
      explanation: "This replaces the last reading taken on this subscription.",
      seen: { odometer: subscription.odometer },
      values: { odometer: null, checkedReading: null, reason: "" },
      validate: { ...odometerRules(subscription), reason: reasonRule },
      fields: (form) => (
        <>
          <OdometerField form={form} subscription={subscription} data-autofocus />
          <ReasonField form={form} />
        </>
      ),
      label: "Save reading",
      done: "The reading is corrected.",
    }),
  },
  ...ENDING_ACTIONS,
};

export default function SubscriptionActions({ subscription }) {
  const offered = Object.entries(ACTIONS).filter(([, { when }]) => when(subscription));
  return offered.map(([path, { button, variant, dialog }]) => {
    const submit = ({ compared, checkedReading, ...body }, seen) =>
      post(`/staff/subscriptions/${subscription.id}/${path}`, { ...body, seen });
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
