import { Checkbox, Group, NativeSelect, SimpleGrid, Text, TextInput } from "@mantine/core";
import { isNotEmpty } from "@mantine/form";
import { formatHour } from "../../../../rules/fleet.js";
import { WEEKDAYS } from "../../../../rules/lot-hours.js";
import { patch, post } from "../../api/client.js";
import askFirst from "../askFirst.jsx";
import { AuditEvents } from "../AuditTrail.jsx";
import NumberField from "../NumberField.jsx";
import { editsSince, rulesFor } from "./fleetForms.js";

const BLANK = {
  name: "",
  address: "",
  lat: null,
  lng: null,
  opensHour: 9,
  closesHour: 17,
  closedDays: [],
};
const RULES = rulesFor(Object.keys(BLANK).filter((name) => name !== "closedDays"));

const hourField = (form, name, label, firstHour) => (
  <NativeSelect
    label={label}
    data={Array.from({ length: 24 }, (_, n) => ({
      value: `${firstHour + n}`,
      label: formatHour(firstHour + n),
    }))}
    {...form.getInputProps(name)}
    onChange={(event) => form.setFieldValue(name, Number(event.target.value))}
  />
);

const lotFields = (form) => (
  <>
    <TextInput label="Name" data-autofocus {...form.getInputProps("name")} />
    <TextInput label="Address" {...form.getInputProps("address")} />
    <SimpleGrid cols={{ base: 1, xs: 2 }}>
      <NumberField form={form} name="lat" kind="degrees" label="Latitude" />
      <NumberField form={form} name="lng" kind="degrees" label="Longitude" />
      {hourField(form, "opensHour", "Opens", 0)}
      {hourField(form, "closesHour", "Closes", 1)}
    </SimpleGrid>
    <Checkbox.Group
      label="Closed on"
      value={form.values.closedDays.map(String)}
      error={form.errors.closedDays}
      onChange={(days) => form.setFieldValue("closedDays", days.map(Number).sort())}
    >
      <Group gap="xl" mt="md">
        {WEEKDAYS.map((day, index) => (
          <Checkbox key={day} value={`${index}`} label={day} />
        ))}
      </Group>
    </Checkbox.Group>
    <Text size="sm" c="dimmed">
      Customers book hourly slots within these hours, in the market's time. Bookings already made
      stay.
    </Text>
  </>
);

export const addLot = (markets, marketId = "") =>
  askFirst({
    title: "Add a lot",
    values: { ...BLANK, marketId },
    validate: { ...RULES, marketId: isNotEmpty("Choose a market.") },
    fields: (form) => (
      <>
        <NativeSelect
          label="Market"
          data={[{ value: "", label: "Choose" }, ...markets.options]}
          {...form.getInputProps("marketId")}
        />
        {lotFields(form)}
      </>
    ),
    label: "Add lot",
    submit: (values) => post("/staff/lots", values),
    done: "The lot is added.",
  });

export function editLot(lot) {
  const opened = Object.fromEntries(Object.keys(BLANK).map((name) => [name, lot[name]]));
  askFirst({
    title: `Edit ${lot.name}`,
    seen: opened,
    values: opened,
    validate: RULES,
    fields: (form) => (
      <>
        {lotFields(form)}
        <div className="inset">
          <AuditEvents subjectType="lot" subjectId={lot.id} />
        </div>
      </>
    ),
    label: "Save changes",
    submit: (values, seen) => patch(`/staff/lots/${lot.id}`, editsSince(seen, values)),
    done: "The lot is saved.",
  });
}

export const retireOrRestoreLot = ({ id, name, retired }) =>
  askFirst({
    title: retired ? `Use ${name} again?` : `Retire ${name}?`,
    explanation: retired
      ? "Customers see it again, and can book visits there."
      : "Customers no longer see it or book there. It must have no cars or booked visits. You can restore it later.",
    label: retired ? "Restore lot" : "Retire lot",
    submit: () => patch(`/staff/lots/${id}`, { retired: !retired }),
    done: retired ? "The lot is in use." : "The lot is retired.",
  });
