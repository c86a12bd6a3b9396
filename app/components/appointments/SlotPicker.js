import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import { formatWeekday } from "../../utils/times";
import Notice from "../Notice";
import PickerChip from "../PickerChip";
import QueryState from "../QueryState";
import Section from "../Section";

function Pickers({ slots, slot, onChoose }) {
  const days = [...new Set(slots.map(({ day }) => day))];
  const times = slots.filter(({ day }) => day === slot.day).map(({ time }) => time);
  return (
    <View style={styles.row}>
      <PickerChip
        label="Day"
        icon="calendar-outline"
        options={days.map((day) => ({ value: day, label: formatWeekday(day) }))}
        value={slot.day}
        onChange={(day) => onChoose({ day })}
        style={styles.picker}
      />
      <PickerChip
        label="Time"
        icon="time-outline"
        options={times.map((time) => ({ value: time, label: time }))}
        value={slot.time}
        onChange={(time) => onChoose({ time })}
        style={styles.picker}
      />
    </View>
  );
}

/** The day and time of a `booking`, which is what useBooking answers. */
export default function SlotPicker({ booking: { slots, slot, chooseSlot } }) {
  return (
    <Section small title="When, in local time">
      <QueryState query={slots}>
        {(free) =>
          slot ? (
            <Pickers slots={free} slot={slot} onChoose={chooseSlot} />
          ) : (
            <Notice message="No time is free here. Choose another place, or ask us in Chat." />
          )
        }
      </QueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  picker: { flexGrow: 1, maxWidth: "100%" },
});
