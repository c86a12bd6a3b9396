import { Divider, NativeSelect, SimpleGrid, Stack, TextInput, Title } from "@mantine/core";
import { isNotEmpty } from "@mantine/form";
import { useIsMutating } from "@tanstack/react-query";
import { useState } from "react";
import { patch, post } from "../../api/client.js";
import ActionForm from "../ActionForm.jsx";
import Card from "../Card.jsx";
import LeaveGuard from "../LeaveGuard.jsx";
import NumberField from "../NumberField.jsx";
import { BODY_OPTIONS, editedSince, rulesFor } from "./fleetForms.js";
import LotField from "./LotField.jsx";
import PhotosField from "./PhotosField.jsx";

const TEXTS = [
  "vin",
  "make",
  "model",
  "bodyType",
  "color",
  "transmission",
  "fuel",
  "marketId",
  "lotId",
];
const NUMBERS = ["year", "mileage", "seats", "upfrontCents", "monthlyCents"];

const RULES = {
  ...rulesFor(
    ["vin", "make", "model", "year", "mileage", "upfrontCents", "monthlyCents"],
    ["color", "transmission", "fuel", "seats"],
  ),
  bodyType: isNotEmpty("Choose a body type."),
  lotId: isNotEmpty("Choose a lot."),
};

const valuesOf = (car = {}) => ({
  ...Object.fromEntries(TEXTS.map((name) => [name, car[name] ?? ""])),
  ...Object.fromEntries(NUMBERS.map((name) => [name, car[name] ?? null])),
  photos: car.photos ?? [],
});

const asBody = ({ marketId, ...values }) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      TEXTS.includes(name) ? value.trim() || null : value,
    ]),
  );

function Fields({ form }) {
  const text = (name, label) => <TextInput label={label} {...form.getInputProps(name)} />;
  const number = (name, label, kind) => (
    <NumberField form={form} name={name} label={label} kind={kind} />
  );
  const columns = { base: 1, xs: 2, md: 3 };
  return (
    <Stack>
      <LeaveGuard form={form} />
      <Title order={2}>Car</Title>
      <SimpleGrid cols={columns}>
        {text("vin", "VIN")}
        {text("make", "Make")}
        {text("model", "Model")}
        {number("year", "Year", "plain")}
        {number("mileage", "Mileage")}
        <NativeSelect
          label="Body type"
          data={[{ value: "", label: "Choose" }, ...BODY_OPTIONS]}
          {...form.getInputProps("bodyType")}
        />
        {text("color", "Color (optional)")}
        {text("transmission", "Transmission (optional)")}
        {text("fuel", "Fuel (optional)")}
        {number("seats", "Seats (optional)")}
        <LotField form={form} />
      </SimpleGrid>
      <Divider variant="dashed" />
      <Title order={2}>Price</Title>
      <SimpleGrid cols={columns}>
        {number("upfrontCents", "Upfront", "money")}
        {number("monthlyCents", "Monthly", "money")}
      </SimpleGrid>
      <Divider variant="dashed" />
      <Title order={2}>Photos</Title>
      <PhotosField form={form} />
    </Stack>
  );
}

/** Edits `car`, or adds one. */
export default function CarForm({ car, onDone }) {
  const [saved, setSaved] = useState(() => valuesOf(car));
  const isUploading = useIsMutating({ mutationKey: ["car photos"] }) > 0;

  async function save(values) {
    if (!car) return post("/staff/vehicles", asBody(values));
    await patch(`/staff/vehicles/${car.id}`, asBody(editedSince(saved, values)));
    setSaved(values);
  }

  return (
    <Card>
      <ActionForm
        values={saved}
        validate={RULES}
        submit={save}
        label={car ? "Save changes" : "Add car"}
        disabled={isUploading}
        done={car ? "Saved. Holds and contracts keep their prices." : "The car is added."}
        onDone={onDone}
      >
        {(form) => <Fields form={form} />}
      </ActionForm>
    </Card>
  );
}
