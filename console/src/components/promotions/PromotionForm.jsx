import { Divider, NativeSelect, SimpleGrid, Stack, Text, TextInput, Title } from "@mantine/core";
import { isNotEmpty } from "@mantine/form";
import { useState } from "react";
import { PROMOTION_FIELDS, RULE_FIELDS } from "../../../../rules/promotions.js";
import { FUEL_LABELS } from "../../../../rules/vehicle.js";
import { patch, post } from "../../api/client.js";
import useMarkets from "../../hooks/useMarkets.js";
import ActionForm from "../ActionForm.jsx";
import Card from "../Card.jsx";
import { BODY_OPTIONS, editsSince } from "../fleet/fleetForms.js";
import LeaveGuard from "../LeaveGuard.jsx";
import NumberField from "../NumberField.jsx";
import PromotionPreview from "./PromotionPreview.jsx";

const TEXTS = ["name", ...RULE_FIELDS, "startsOn", "endsOn"];
const WAYS = {
  amountOffCents: { label: "Amount off a month", kind: "money" },
  percentOff: { label: "Percentage off", kind: "percent" },
};
const WAY_OPTIONS = [
  { value: "amountOffCents", label: "An amount" },
  { value: "percentOff", label: "A percentage" },
];
const FUEL_OPTIONS = Object.entries(FUEL_LABELS).map(([value, label]) => ({ value, label }));
const COLUMNS = { base: 1, xs: 2, md: 3 };

const discountRule =
  (name) =>
  (value, { way }) => {
    const { minimum, maximum, message } = PROMOTION_FIELDS[name];
    const fits = typeof value === "number" && value >= minimum && value <= maximum;
    return way === name && !fits ? message : undefined;
  };

// A half-typed date reads as none, which would run the promotion for ever.
const wholeDay = (value, values, name) =>
  document.querySelector(`[data-path=${name}]`).validity.badInput
    ? "Finish the date, or clear it."
    : undefined;

const RULES = {
  startsOn: wholeDay,
  endsOn: wholeDay,
  name: isNotEmpty(PROMOTION_FIELDS.name.message),
  amountOffCents: discountRule("amountOffCents"),
  percentOff: discountRule("percentOff"),
};

const valuesOf = (promotion = {}) => ({
  ...Object.fromEntries(TEXTS.map((name) => [name, promotion[name] ?? ""])),
  way: promotion.percentOff ? "percentOff" : "amountOffCents",
  amountOffCents: promotion.amountOffCents ?? null,
  percentOff: promotion.percentOff ?? null,
});

const asBody = (values) => ({
  ...Object.fromEntries(TEXTS.map((name) => [name, values[name].trim() || null])),
  amountOffCents: null,
  percentOff: null,
  [values.way]: values[values.way],
});

function Preview({ values, promotionId }) {
  const { name, startsOn, endsOn, ...terms } = asBody(values);
  if (typeof terms[values.way] !== "number") {
    return <Text c="dimmed">Enter a discount to see the cars and their prices.</Text>;
  }
  return <PromotionPreview terms={{ ...terms, promotionId }} />;
}

function Fields({ form, promotionId }) {
  const markets = useMarkets();
  const { way } = form.values;
  const text = (name, label, more) => (
    <TextInput label={label} {...more} {...form.getInputProps(name)} />
  );
  const choice = (name, label, any, options) => (
    <NativeSelect
      label={label}
      data={[{ value: "", label: any }, ...options]}
      {...form.getInputProps(name)}
    />
  );
  return (
    <Stack>
      <LeaveGuard form={form} />
      <Title order={2}>Offer</Title>
      <SimpleGrid cols={COLUMNS}>
        {text("name", "Name that drivers see")}
        <NativeSelect label="Discount" data={WAY_OPTIONS} {...form.getInputProps("way")} />
        <NumberField key={way} form={form} name={way} {...WAYS[way]} />
        {text("startsOn", "First day (optional)", { type: "date" })}
        {text("endsOn", "Last day (optional)", { type: "date" })}
      </SimpleGrid>
      <Text size="xs" c="dimmed">
        Both days count, from midnight to midnight in each city. With no first day it starts now.
      </Text>
      <Divider variant="dashed" />
      <Title order={2}>Cars</Title>
      <SimpleGrid cols={COLUMNS}>
        {choice("marketId", "City", "Every city", markets.options)}
        {choice("bodyType", "Body type", "Any body", BODY_OPTIONS)}
        {choice("fuel", "Fuel", "Any fuel", FUEL_OPTIONS)}
        {text("make", "Make", { placeholder: "Any make" })}
        {text("model", "Model", { placeholder: "Any model" })}
      </SimpleGrid>
      <Divider variant="dashed" />
      <Title order={2}>Prices</Title>
      <Preview values={form.values} promotionId={promotionId} />
    </Stack>
  );
}

/** Edits `promotion`, or adds one. */
export default function PromotionForm({ promotion, onDone }) {
  const [saved, setSaved] = useState(promotion);

  async function save(values, seen) {
    if (!promotion) return post("/staff/promotions", asBody(values));
    const changed = await patch(
      `/staff/promotions/${promotion.id}`,
      editsSince(seen, asBody(values)),
    );
    setSaved(asBody(values));
    return changed;
  }

  return (
    <Card>
      <ActionForm
        values={valuesOf(promotion)}
        seen={saved}
        onSeen={(current) => setSaved({ ...saved, ...current })}
        validate={RULES}
        submit={save}
        label={promotion ? "Save changes" : "Save promotion"}
        done={({ status }) =>
          status === "running"
            ? "It is running. Open apps show it within 30 seconds."
            : "It is scheduled, and starts by itself."
        }
        onDone={onDone}
      >
        {(form) => <Fields form={form} promotionId={promotion?.id} />}
      </ActionForm>
    </Card>
  );
}
