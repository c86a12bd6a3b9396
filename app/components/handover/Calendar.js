import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { addDays, addMonths, daysBetween, formatDay } from "../../../rules/days";
import { colors, layout, radii, space } from "../../constants/theme";
import { formatMonth } from "../../utils/times";
import AppText from "../AppText";
import Card from "../Card";
import IconButton from "../IconButton";
import Touchable from "../Touchable";

const WEEKDAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];
const INSET_FROM = 7 * layout.target + 2 * (space.lg + space.sm);

const firstOfMonth = (day) => `${day.slice(0, 8)}01`;

function Turn({ enabled, ...button }) {
  return (
    <IconButton {...button} disabled={!enabled} color={enabled ? colors.text : colors.lineStrong} />
  );
}

function Day({ day, chosen, open, onPress }) {
  return (
    <Touchable
      role="radio"
      label={formatDay(day)}
      aria-checked={chosen}
      disabled={!open}
      onPress={onPress}
      style={[styles.cell, styles.day, chosen && styles.chosen]}
    >
      <AppText
        variant={open ? "strong" : "body"}
        color={open ? colors.text : colors.fieldEdge}
        style={!open && styles.closed}
      >
        {Number(day.slice(8))}
      </AppText>
    </Touchable>
  );
}

/** A month at a time. Only the days from `earliest` to `latest` can be chosen. */
export default function Calendar({ label, value, earliest, latest, onChange }) {
  const [month, setMonth] = useState(firstOfMonth(value));
  // On the narrowest phones it gives up the gutter, so that each day stays a thumb wide.
  const tight = useWindowDimensions().width < INSET_FROM;
  const next = addMonths(month, 1);
  const days = Array.from({ length: daysBetween(month, next) }, (_, i) => addDays(month, i));
  return (
    <Card style={[styles.card, tight && styles.tight]}>
      <View style={styles.head}>
        <Turn
          icon="chevron-back"
          label="Previous month"
          enabled={month > earliest}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="cardTitle" level={2} center aria-live="polite" style={styles.month}>
          {formatMonth(month)}
        </AppText>
        <Turn
          icon="chevron-forward"
          label="Next month"
          enabled={next <= latest}
          onPress={() => setMonth(next)}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {WEEKDAYS.map((name) => (
          <AppText key={name} variant="tiny" center style={styles.cell}>
            {name}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {WEEKDAYS.slice(0, new Date(month).getUTCDay()).map((name) => (
          <View key={name} style={styles.cell} />
        ))}
        {days.map((day) => (
          <Day
            key={day}
            day={day}
            chosen={day === value}
            open={earliest <= day && day <= latest}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.sm },
  tight: { marginHorizontal: -space.md, paddingHorizontal: 0 },
  head: { flexDirection: "row", alignItems: "center", padding: space.xs },
  month: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "14.28%", minWidth: 0 },
  day: { alignItems: "center", justifyContent: "center", borderRadius: radii.row },
  chosen: { backgroundColor: colors.accent },
  closed: { textDecorationLine: "line-through" },
});
