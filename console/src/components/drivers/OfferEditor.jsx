import { Button, Group, SegmentedControl, Stack, Text } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useDebouncedValue } from "@mantine/hooks";
import { useQuery } from "@tanstack/react-query";
import { formatMoney } from "../../../../rules/money.js";
import { post } from "../../api/client.js";
import { countOf } from "../../utils/format.js";
import askFirst from "../askFirst.jsx";
import NumberField from "../NumberField.jsx";
import QueryState from "../QueryState.jsx";

const WAYS = [
  { value: "amountOffCents", label: "Amount", field: "Amount off a month", kind: "money" },
  { value: "percentOff", label: "Percent", field: "Percentage off", kind: "percent" },
  { value: "withdraw", label: "Withdraw" },
];

function askToApply(request, count) {
  const { withdraw, percentOff, amountOffCents } = request;
  const cars = countOf(count, "car");
  const effect = withdraw
    ? `Linked drivers see the standard price of ${cars} at once.`
    : `Linked drivers get ${percentOff ? `${percentOff}%` : formatMoney(amountOffCents)} off the standard monthly price of ${cars} at once, in place of any earlier offer.`;
  askFirst({
    title: withdraw ? "Withdraw the offer?" : "Set the offer?",
    explanation: `${effect} Holds and signed contracts keep their price.`,
    label: withdraw ? "Withdraw offer" : "Set offer",
    variant: withdraw ? "danger" : undefined,
    submit: () => post("/staff/offers", { ...request, expectedCount: count }, { slow: true }),
    done: withdraw ? `Withdrawn from ${cars}.` : `Set on ${cars}.`,
  });
}

/** Sets or withdraws offers on the cars that `filter` matches. `children(preview)` shows the effect. */
export default function OfferEditor({ filter, children }) {
  const form = useForm({
    initialValues: {
      way: "amountOffCents",
      amountOffCents: null,
      percentOff: null,
      withdraw: true,
    },
  });
  const way = WAYS.find(({ value }) => value === form.values.way);
  const size = form.values[way.value];
  const typed = size ? JSON.stringify({ filter, [way.value]: size }) : "";
  const [settled] = useDebouncedValue(typed, 250);
  const preview = useQuery({
    queryKey: ["records", "offer preview", typed],
    queryFn: () => post("/staff/offers?dryRun=true", JSON.parse(typed)),
    enabled: Boolean(typed) && typed === settled,
    gcTime: 0,
  });
  const fieldProblem = preview.error?.fields?.[way.value];
  const count = preview.data?.changed;
  const verb = way.field ? "Apply to" : "Withdraw from";

  return (
    <Stack>
      <Group align="flex-start">
        <SegmentedControl
          aria-label="Kind of change"
          size="md"
          flex="1 1 16rem"
          data={WAYS.map(({ value, label }) => ({ value, label }))}
          {...form.getInputProps("way")}
        />
        {way.field && (
          <NumberField
            key={way.value}
            form={form}
            name={way.value}
            kind={way.kind}
            aria-label={way.field}
            placeholder={way.field}
            flex="1 1 16rem"
            error={fieldProblem}
          />
        )}
      </Group>
      {!typed && <Text c="dimmed">Enter a discount to preview the new prices.</Text>}
      {typed && !fieldProblem && <QueryState query={preview}>{children}</QueryState>}
      {count > 0 && (
        <Group justify="flex-end">
          <Button onClick={() => askToApply(JSON.parse(typed), count)}>
            {verb} {countOf(count, "car")}
          </Button>
        </Group>
      )}
    </Stack>
  );
}
