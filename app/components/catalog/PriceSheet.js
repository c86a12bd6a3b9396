import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import { space } from "../../constants/theme";
import { parseDollars, priceRangeErrors } from "../../utils/browseFilters";
import Button from "../Button";
import Chip from "../Chip";
import Sheet from "../Sheet";
import TextField from "../TextField";

const QUICK_MAXIMUMS = [350_00, 450_00, 550_00, 700_00];
const FIELDS = { min: "Minimum ($)", max: "Maximum ($)" };

const toText = (cents) => (cents === undefined ? undefined : String(cents / 100));

/** `onApply` gets `{ min, max }` in dollars, as the URL holds them. */
export default function PriceSheet({ visible, minCents, maxCents, onApply, onClose }) {
  const [typed, setTyped] = useState({ min: toText(minCents) ?? "", max: toText(maxCents) ?? "" });
  const [checked, setChecked] = useState(false);
  const errors = priceRangeErrors(typed);

  function apply(low, high) {
    onApply({ min: toText(low), max: toText(high) });
    onClose();
  }

  function handleSubmit() {
    setChecked(true);
    if (!errors.min && !errors.max) apply(parseDollars(typed.min), parseDollars(typed.max));
  }

  return (
    <Sheet
      visible={visible}
      title="Monthly price"
      onClose={onClose}
      footer={<Button label="Show cars" onPress={handleSubmit} />}
    >
      <View style={styles.quick}>
        <Chip
          role="button"
          label="Any price"
          selected={(minCents ?? maxCents) === undefined}
          onPress={() => apply()}
        />
        {QUICK_MAXIMUMS.map((cents) => (
          <Chip
            key={cents}
            role="button"
            label={`Up to ${formatMoney(cents)}`}
            selected={minCents === undefined && maxCents === cents}
            onPress={() => apply(undefined, cents)}
          />
        ))}
      </View>
      <View style={styles.fields}>
        {Object.entries(FIELDS).map(([name, label]) => (
          <TextField
            key={name}
            label={label}
            placeholder="Any"
            inputMode="decimal"
            value={typed[name]}
            error={checked ? errors[name] : undefined}
            onChangeText={(text) => setTyped({ ...typed, [name]: text })}
            onSubmitEditing={handleSubmit}
            style={styles.field}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quick: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  field: { flexGrow: 1, flexBasis: 140 },
});
