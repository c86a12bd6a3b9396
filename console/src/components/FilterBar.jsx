import { Group, NativeSelect, TextInput } from "@mantine/core";
import { useDebouncedCallback } from "@mantine/hooks";
import useFilterField from "../hooks/useFilterField.js";
import Icon from "./Icon.jsx";

/** A search field and a select for each of `choices`: `{ name, label, any, options }`. */
export default function FilterBar({ filters, searchHint, choices = [] }) {
  const search = useDebouncedCallback((typed) => filters.set("q", typed.trim()), 250);
  const field = useFilterField(filters.values.q);

  return (
    <Group gap="xs">
      <TextInput
        ref={field}
        type="search"
        aria-label="Search"
        placeholder={searchHint}
        leftSection={<Icon name="search" size={18} />}
        maxLength={200}
        flex="1 1 16rem"
        onChange={(event) => search(event.target.value)}
      />
      {choices.map(({ name, label, any, options }) => (
        <NativeSelect
          key={name}
          aria-label={label}
          data={[{ value: "", label: any }, ...options]}
          value={filters.values[name] ?? ""}
          onChange={(event) => filters.set(name, event.target.value)}
        />
      ))}
    </Group>
  );
}
