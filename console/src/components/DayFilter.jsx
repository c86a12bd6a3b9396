import { TextInput } from "@mantine/core";
import { isDay } from "../../../rules/days.js";
import useFilterField from "../hooks/useFilterField.js";

export default function DayFilter({ filters, name, label }) {
  return (
    <TextInput
      ref={useFilterField(filters.values[name])}
      type="date"
      label={label}
      onChange={({ target }) => filters.set(name, isDay(target.value) && target.value)}
    />
  );
}
