import { TextInput } from "@mantine/core";
import { isNotEmpty } from "@mantine/form";
import { addDays, formatDay } from "../../../../rules/days.js";
import { DRIVING_STATES } from "../../../../rules/subscription-states.js";
import LotField from "../fleet/LotField.jsx";
import ReasonField, { reasonRule } from "../ReasonField.jsx";
import OdometerField, { odometerRules } from "./OdometerField.jsx";

const dayRule = isNotEmpty("Choose a day.");

const dayField = (form, name, props) => (
  <TextInput type="date" {...props} {...form.getInputProps(name)} />
);

const bookedLotId = ({ appointments }) => appointments.find(({ kind }) => kind === "return")?.lotId;

/** The steps that decide when and how a subscription ends. See SubscriptionActions. */
export const ENDING_ACTIONS = {
  end: {
    button: "End now",
    variant: "caution",
    when: ({ state }) => DRIVING_STATES.includes(state),
    dialog: ({ startDate, today }) => ({
      title: "End this subscription?",
      explanation:
        "For a stolen, wrecked or recovered car. Billing stops on the day below, and whatever is owed stays owed. The car goes into service. This cannot be undone.",
      values: { reason: "", endedOn: today },
      validate: { reason: reasonRule, endedOn: dayRule },
      fields: (form) => (
        <>
          <ReasonField form={form} data-autofocus />
          {dayField(form, "endedOn", { label: "Ended on", min: startDate, max: today })}
        </>
      ),
      label: "End subscription",
      variant: "danger",
      done: "The subscription has ended.",
    }),
  },
  extend: {
    button: "Extend return date",
    variant: "default",
    when: ({ state }) => state === "returning",
    dialog: ({ returnDate }) => ({
      title: "Extend the return date",
      explanation: `The car is due on ${formatDay(returnDate)}. The extra days are billed by the day, and the date cannot be moved back.`,
      seen: { returnDate },
      values: { returnDate: "" },
      validate: { returnDate: dayRule },
      fields: (form) =>
        dayField(form, "returnDate", {
          label: "New return date",
          min: addDays(returnDate, 1),
          "data-autofocus": true,
        }),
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
      seen: { returnDate: subscription.returnDate },
      values: {
        odometer: null,
        checkedReading: null,
        returnedOn: subscription.today,
        lotId: bookedLotId(subscription) ?? subscription.vehicle.lotId,
      },
      validate: {
        ...odometerRules(subscription),
        returnedOn: dayRule,
        lotId: isNotEmpty("Choose a lot."),
      },
      fields: (form) => (
        <>
          <OdometerField form={form} subscription={subscription} />
          {dayField(form, "returnedOn", { label: "Returned on", max: subscription.today })}
          <LotField form={form} marketId={subscription.vehicle.marketId} label="Left at" />
        </>
      ),
      label: "Confirm return",
      done: "The car is back.",
    }),
  },
};
