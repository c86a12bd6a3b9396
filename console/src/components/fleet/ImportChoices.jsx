import { NativeSelect, SimpleGrid, Text } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useState } from "react";
import { CAR_FIELDS, carFieldNames, columnOf } from "../../../../rules/fleet.js";
import Card from "../Card.jsx";
import { PlaceFields } from "./LotField.jsx";

const GRID = { base: 1, xs: 2, md: 3 };
const CHOOSE = { value: "", label: "Choose" };
const LABELS = {
  ...Object.fromEntries(carFieldNames().map((name) => [columnOf(name), CAR_FIELDS[name].label])),
  market: "Market",
  lot: "Lot",
  mileage_unit: "Mileage unit",
  photos: "Photos",
};

const sameValue = (a, b) => a.column === b.column && a.text === b.text;

function Place({ onChange }) {
  const form = useForm({
    initialValues: { marketId: "", lotId: "" },
    onValuesChange: ({ lotId }, before) => lotId !== before.lotId && onChange(lotId || undefined),
  });
  return <PlaceFields form={form} />;
}

/**
 * Lets the agent say what the file's unknown columns and words are, and give every car one lot.
 * `found` is the server's last word on the file, and `choices` what goes back with it.
 */
export default function ImportChoices({ found, choices, onChange }) {
  const { ignoredColumns = [], missingColumns = [], unknownValues = [] } = found;
  const [unread, setUnread] = useState("");
  const { columns = [], values = [] } = choices;
  const headers = [...new Set([...columns.map(({ header }) => header), ...ignoredColumns])].sort();
  const words = [
    ...values,
    ...unknownValues.filter((it) => !values.some((other) => sameValue(it, other))),
  ];
  const needed = Object.keys(LABELS).filter(
    (name) => missingColumns.includes(name) || columns.some((it) => it.name === name),
  );
  const setColumn = (name, header) =>
    onChange({
      columns: columns
        .filter((it) => it.name !== name && it.header !== header)
        .concat(header ? { name, header } : []),
    });
  const setWord = (word, meaning) =>
    onChange({
      values: values
        .filter((it) => !sameValue(it, word))
        .concat(meaning ? { ...word, meaning } : []),
    });

  return (
    <Card title="Say what the file means">
      <Text>Choose a lot to put every car there, whatever the file says.</Text>
      <SimpleGrid cols={GRID}>
        <Place onChange={(lotId) => onChange({ lotId })} />
      </SimpleGrid>
      <SimpleGrid cols={GRID}>
        {needed.map((name) => (
          <NativeSelect
            key={name}
            label={`Column for ${LABELS[name]}`}
            data={[CHOOSE, ...headers]}
            value={columns.find((it) => it.name === name)?.header ?? ""}
            onChange={(event) => setColumn(name, event.target.value)}
          />
        ))}
        {words.map((word) => (
          <NativeSelect
            key={`${word.column} ${word.text}`}
            label={`${LABELS[word.column]} “${word.text}”`}
            data={[CHOOSE, ...word.choices]}
            value={word.meaning ?? ""}
            onChange={(event) => setWord(word, event.target.value)}
          />
        ))}
      </SimpleGrid>
      {ignoredColumns.length > 0 && (
        <SimpleGrid cols={GRID}>
          <NativeSelect
            label={`Columns not read (${ignoredColumns.length})`}
            data={[CHOOSE, ...new Set(ignoredColumns)]}
            value={unread}
            onChange={(event) => setUnread(event.target.value)}
          />
          <NativeSelect
            label="Read it as"
            disabled={!unread}
            data={[CHOOSE, ...Object.entries(LABELS).map(([value, label]) => ({ value, label }))]}
            value=""
            onChange={(event) => {
              setColumn(event.target.value, unread);
              setUnread("");
            }}
          />
        </SimpleGrid>
      )}
    </Card>
  );
}
