import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import { FUEL_LABELS } from "../../../rules/vehicle";
import { space } from "../../constants/theme";
import { describeSeats, flag, parseDollars, priceRangeErrors } from "../../utils/browseFilters";
import AppText from "../AppText";
import Button from "../Button";
import Chip from "../Chip";
import Sheet from "../Sheet";
import SwitchRow from "../SwitchRow";
import TextField from "../TextField";

const toText = (cents) => (cents === undefined ? undefined : String(cents / 100));

const PRICE_FIELDS = { min: "Minimum ($)", max: "Maximum ($)" };
const MAXIMUMS = [400_00, 500_00, 700_00].map((cents) => [
  toText(cents),
  `Up to ${formatMoney(cents)}`,
]);
const SEATS = [5, 7, 8].map((count) => [String(count), describeSeats(count)]);

/** `options` are `[value, label]`. Choosing the chosen one again lets go of it. */
function Choices({ title, options, value, onChange, children }) {
  return (
    <View style={styles.group}>
      <AppText variant="eyebrow" level={3}>
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {options.map(([option, label]) => (
          <Chip
            key={option}
            role="radio"
            label={label}
            selected={option === value}
            onPress={() => onChange(option === value ? undefined : option)}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

/** The filters that fewer shoppers need. `onApply` gets them as the URL holds them. */
export default function FilterSheet({ visible, filters, usualLimitCents, onApply, onClose }) {
  const [draft, setDraft] = useState({
    min: toText(filters.minCents) ?? "",
    max: toText(filters.maxCents) ?? "",
    within: flag(filters.withinLimit),
    fuel: filters.fuel,
    seats: filters.minSeats?.toString(),
  });
  const [checked, setChecked] = useState(false);
  const errors = priceRangeErrors(draft);
  const change = (changes) => setDraft({ ...draft, ...changes });

  function handleSubmit() {
    setChecked(true);
    if (errors.min || errors.max) return;
    onApply({
      ...draft,
      min: toText(parseDollars(draft.min)),
      max: toText(parseDollars(draft.max)),
    });
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Filters"
      onClose={onClose}
      footer={<Button label="Show cars" onPress={handleSubmit} />}
    >
      <Choices
        title="Monthly price"
        options={MAXIMUMS}
        value={draft.max}
        onChange={(max = "") => change({ max })}
      >
        <View style={styles.fields}>
          {Object.entries(PRICE_FIELDS).map(([name, label]) => (
            <TextField
              key={name}
              label={label}
              placeholder="Any"
              inputMode="decimal"
              value={draft[name]}
              error={checked ? errors[name] : undefined}
              onChangeText={(text) => change({ [name]: text })}
              onSubmitEditing={handleSubmit}
              style={styles.field}
            />
          ))}
        </View>
        {filters.limitCents != null && (
          <SwitchRow
            title="Within my limit"
            subtitle={`You are approved for ${formatMoney(filters.limitCents)} a month`}
            value={Boolean(draft.within)}
            onChange={(on) => change({ within: flag(on) })}
          />
        )}
        {filters.limitCents == null && usualLimitCents !== undefined && (
          <AppText variant="caption">
            The usual limit is {formatMoney(usualLimitCents)} a month, with no credit check.
          </AppText>
        )}
      </Choices>
      <Choices
        title="Fuel"
        options={Object.entries(FUEL_LABELS)}
        value={draft.fuel}
        onChange={(fuel) => change({ fuel })}
      />
      <Choices
        title="Seats"
        options={SEATS}
        value={draft.seats}
        onChange={(seats) => change({ seats })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  field: { flexGrow: 1, flexBasis: 140 },
});
