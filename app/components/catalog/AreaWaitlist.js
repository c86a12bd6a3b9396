import { useState } from "react";
import { StyleSheet } from "react-native";
import { fieldError } from "../../../rules/fields";
import { colors } from "../../constants/theme";
import Card from "../Card";
import Section from "../Section";
import SwitchRow from "../SwitchRow";
import TextField from "../TextField";

const sameName = (a, b) => a.trim().toLowerCase() === b.trim().toLowerCase();

/** The waitlist for a place outside every market, under the name that the user types. */
export default function AreaWaitlist({ entries, onJoin, onLeave }) {
  const [area, setArea] = useState("");
  const [checked, setChecked] = useState(false);
  const error = fieldError("area", area);
  const typedEntry = entries.find((entry) => sameName(entry.area, area));

  function handleJoin() {
    setChecked(true);
    if (!error) onJoin(area.trim());
  }

  const toggle = (entry) => ({
    icon: "notifications-outline",
    subtitle: entry && "You're on the waitlist.",
    value: Boolean(entry),
    onChange: entry ? () => onLeave(entry) : handleJoin,
    style: styles.toggle,
  });

  return (
    <Section small title="Somewhere else?">
      <Card>
        <TextField
          label="Your city"
          icon="location-outline"
          autoCapitalize="words"
          value={area}
          error={checked ? error : undefined}
          hint="We'll tell you when we get there."
          onChangeText={setArea}
          onSubmitEditing={handleJoin}
        />
        <SwitchRow title="Notify me" {...toggle(typedEntry)} />
        {entries
          .filter((entry) => entry !== typedEntry)
          .map((entry) => (
            <SwitchRow key={entry.id} title={entry.area} {...toggle(entry)} />
          ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  toggle: { backgroundColor: colors.page },
});
