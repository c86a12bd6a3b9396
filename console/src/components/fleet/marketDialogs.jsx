import { NativeSelect, SimpleGrid, TextInput } from "@mantine/core";
import { isNotEmpty } from "@mantine/form";
import { WAITLIST_COUNT_CAP } from "../../../../rules/count-caps.js";
import { fleetFieldError } from "../../../../rules/fleet.js";
import { patch, post } from "../../api/client.js";
import { cappedCount, countOf } from "../../utils/format.js";
import askFirst from "../askFirst.jsx";
import NumberField from "../NumberField.jsx";
import { editsSince } from "./fleetForms.js";

const TIME_ZONES = Object.entries({
  "": "Choose",
  "America/New_York": "Eastern",
  "America/Chicago": "Central",
  "America/Denver": "Mountain",
  "America/Phoenix": "Arizona",
  "America/Los_Angeles": "Pacific",
  "America/Anchorage": "Alaska",
  "Pacific/Honolulu": "Hawaii",
  "America/Puerto_Rico": "Atlantic",
}).map(([value, label]) => ({ value, label }));

const FORM = {
  validate: {
    name: isNotEmpty("Enter the city's name."),
    centerLat: (degrees) => fleetFieldError("lat", degrees),
    centerLng: (degrees) => fleetFieldError("lng", degrees),
    timeZone: isNotEmpty("Choose a time zone."),
  },
  fields: (form) => (
    <>
      <TextInput label="Name" data-autofocus {...form.getInputProps("name")} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NumberField form={form} name="centerLat" kind="degrees" label="Center's latitude" />
        <NumberField form={form} name="centerLng" kind="degrees" label="Center's longitude" />
      </SimpleGrid>
      <NativeSelect label="Time zone" data={TIME_ZONES} {...form.getInputProps("timeZone")} />
    </>
  ),
};

export const addMarket = () =>
  askFirst({
    ...FORM,
    title: "Add a market",
    explanation: "Shoppers see it as coming soon until you make it live.",
    values: { name: "", centerLat: null, centerLng: null, timeZone: "" },
    label: "Add market",
    submit: (values) => post("/staff/markets", values),
    done: "The market is added.",
  });

export function editMarket({ id, name, centerLat, centerLng, timeZone }) {
  const opened = { name, centerLat, centerLng, timeZone };
  askFirst({
    ...FORM,
    title: `Edit ${name}`,
    seen: opened,
    values: opened,
    label: "Save changes",
    submit: (values, seen) => patch(`/staff/markets/${id}`, editsSince(seen, values)),
    done: "The market is saved.",
  });
}

export const launchMarket = ({ id, name, waitlistCount }) =>
  askFirst({
    title: `Go live in ${name}?`,
    explanation: `Its cars are listed at once. Everyone on its waitlist (${cappedCount(waitlistCount, WAITLIST_COUNT_CAP)}) is notified, and so is whoever typed its name under “Somewhere else?”.`,
    label: "Go live and notify",
    submit: () => post(`/staff/markets/${id}/launch`, undefined, { slow: true }),
    done: ({ notified }) => `${name} is live. We notified ${countOf(notified, "customer")}.`,
  });

export const pauseMarket = ({ id, name }) =>
  askFirst({
    title: `Put ${name} back to coming soon?`,
    explanation:
      "Its cars are no longer listed, and shoppers are offered its waitlist. Holds and subscriptions carry on.",
    label: "Stop listing",
    submit: () => post(`/staff/markets/${id}/pause`),
    done: `${name} is coming soon.`,
  });
