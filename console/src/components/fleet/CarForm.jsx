import {
  Autocomplete,
  Divider,
  NativeSelect,
  SimpleGrid,
  Stack,
  TextInput,
  Title,
} from "@mantine/core";
import { isNotEmpty } from "@mantine/form";
import { useIsMutating } from "@tanstack/react-query";
import { useState } from "react";
import { CAR_FIELDS, carFieldNames } from "../../../../rules/fleet.js";
import { patch, post } from "../../api/client.js";
import ActionForm from "../ActionForm.jsx";
import Card from "../Card.jsx";
import LeaveGuard from "../LeaveGuard.jsx";
import NumberField from "../NumberField.jsx";
import { BODY_OPTIONS, editsSince, mergeLists, rulesFor } from "./fleetForms.js";
import { PlaceFields } from "./LotField.jsx";
import PhotosField from "./PhotosField.jsx";

const DETAILS = carFieldNames(({ unit }) => unit !== "money");
const PRICES = carFieldNames(({ unit }) => unit === "money");
const NAMES = [...DETAILS, ...PRICES];
const NUMBERS = NAMES.filter((name) => CAR_FIELDS[name].rule.type !== "string");
const TEXTS = [...NAMES.filter((name) => !NUMBERS.includes(name)), "marketId", "lotId"];
const CHOICES = { bodyType: BODY_OPTIONS };

const RULES = {
  ...rulesFor(
    NAMES.filter((name) => CAR_FIELDS[name].required),
    NAMES.filter((name) => !CAR_FIELDS[name].required),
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

function CarField({ form, name }) {
  const { label: words, required, unit, suggestions } = CAR_FIELDS[name];
  const label = required ? words : `${words} (optional)`;
  if (NUMBERS.includes(name)) {
    return <NumberField form={form} name={name} label={label} kind={unit} />;
  }
  if (suggestions) {
    return <Autocomplete label={label} data={suggestions} {...form.getInputProps(name)} />;
  }
  if (!CHOICES[name]) return <TextInput label={label} {...form.getInputProps(name)} />;
  const data = [{ value: "", label: "Choose" }, ...CHOICES[name]];
  return <NativeSelect label={label} data={data} {...form.getInputProps(name)} />;
}

function Fields({ form }) {
  const fields = (names) => names.map((name) => <CarField key={name} form={form} name={name} />);
  const columns = { base: 1, xs: 2, md: 3 };
  return (
    <Stack>
      <LeaveGuard form={form} />
      <Title order={2}>Car</Title>
      <SimpleGrid cols={columns}>
        {fields(DETAILS)}
        <PlaceFields form={form} />
      </SimpleGrid>
      <Divider variant="dashed" />
      <Title order={2}>Price</Title>
      <SimpleGrid cols={columns}>{fields(PRICES)}</SimpleGrid>
      <Divider variant="dashed" />
      <Title order={2}>Photos</Title>
      <PhotosField form={form} />
    </Stack>
  );
}

/** Edits `car`, or adds one. */
export default function CarForm({ car, onDone }) {
  const [saved, setSaved] = useState(car);
  const isUploading = useIsMutating({ mutationKey: ["car photos"] }) > 0;

  async function save(values, seen) {
    if (!car) return post("/staff/vehicles", asBody(values));
    await patch(`/staff/vehicles/${car.id}`, editsSince(seen, asBody(values)));
    setSaved({ ...asBody(values), vin: values.vin.trim().toUpperCase() });
  }

  function handleSeen(current, form) {
    setSaved({ ...saved, ...current });
    if (!current.photos) return;
    form.setFieldValue("photos", mergeLists(saved.photos, form.values.photos, current.photos));
  }

  return (
    <Card>
      <ActionForm
        values={valuesOf(car)}
        seen={saved}
        onSeen={handleSeen}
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
