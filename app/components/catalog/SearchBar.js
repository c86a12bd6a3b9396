import { useEffect, useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { MAX_SEARCH_LENGTH } from "../../../rules/vehicle";
import { colors, layout, radii, space, type } from "../../constants/theme";
import { hasSheetFilters } from "../../utils/browseFilters";
import Icon from "../Icon";
import IconButton from "../IconButton";
import FilterSheet from "./FilterSheet";

const PAUSE_MS = 250;

/** Calls `onSearch` when typing pauses, and follows a `value` that changes by other means. */
function SearchField({ value = "", onSearch }) {
  const [text, setText] = useState(value);
  const [focused, setFocused] = useState(false);
  const pause = useRef(null);
  const sent = useRef(value);

  useEffect(() => {
    if (value !== sent.current) setText(value);
    sent.current = value;
  }, [value]);
  useEffect(() => () => clearTimeout(pause.current), []);

  function search(typed, delay) {
    setText(typed);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => {
      sent.current = typed.trim();
      onSearch(sent.current || undefined);
    }, delay);
  }

  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search" size={18} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label="Search by make or model"
        placeholder="Make or model"
        placeholderTextColor={colors.textMuted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={2}
        value={text}
        onChangeText={(typed) => search(typed, PAUSE_MS)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {text !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear the search"
          color={colors.textMuted}
          fill={colors.clear}
          onPress={() => search("", 0)}
        />
      )}
    </View>
  );
}

/** The search field and the way to the sheet. `onChange` gets the route params that changed. */
export default function SearchBar({ filters, usualLimitCents, onChange }) {
  // Each opening is a new sheet, which starts from the filters in force.
  const [sheet, setSheet] = useState({ opening: 0, visible: false });
  const inUse = hasSheetFilters(filters);
  return (
    <View role="search" style={styles.bar}>
      <SearchField value={filters.q} onSearch={(q) => onChange({ q })} />
      <IconButton
        icon="options-outline"
        label="Filters"
        fill={inUse ? colors.accent : colors.darkRaised}
        color={inUse ? colors.onAccent : colors.onDark}
        onPress={() => setSheet({ opening: sheet.opening + 1, visible: true })}
      />
      {sheet.opening > 0 && (
        <FilterSheet
          key={sheet.opening}
          visible={sheet.visible}
          filters={filters}
          usualLimitCents={usualLimitCents}
          onApply={onChange}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: space.sm },
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    backgroundColor: colors.card,
    borderRadius: radii.pill,
  },
  focused: { boxShadow: `0 0 0 2px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.target,
    paddingHorizontal: space.sm,
    fontFamily: type.input.fontFamily,
    fontSize: type.input.fontSize,
    color: colors.text,
    outlineWidth: 0,
  },
});
