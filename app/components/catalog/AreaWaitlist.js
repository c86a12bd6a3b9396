import { useState } from "react";
import { StyleSheet } from "react-native";
import { fieldError } from "../../../rules/fields";
import { namesMarket } from "../../../rules/markets";
import { colors } from "../../constants/theme";
import Card from "../Card";
import ListRow from "../ListRow";
import Section from "../Section";
import SwitchRow from "../SwitchRow";
import TextField from "../TextField";

const sameName = (a, b) => a.trim().toLowerCase() === b.trim().toLowerCase();

/** The waitlist for a place that the user types. A live market's name leads there instead. */
export default function AreaWaitlist({ markets, entries, onChoose, onJoin, onLeave }) {
  const [area, setArea] = useState("");
  const [checked, setChecked] = useState(false);
  const error = fieldError("area", area);
  const typedEntry = entries.find((entry) => sameName(entry.area, area));
  const served = markets.find((market) => market.status === "live" && namesMarket(area, market));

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
          hint={served ? undefined : "We'll tell you when we get there."}
          onChangeText={setArea}
          onSubmitEditing={served ? () => onChoose(served.id) : handleJoin}
        />
        {served ? (
          <ListRow
            icon="car-outline"
            title={`We're already in ${served.name}`}
            subtitle="See its cars"
            onPress={() => onChoose(served.id)}
            style={styles.toggle}
          />
        ) : (
          <SwitchRow title="Notify me" {...toggle(typedEntry)} />
        )}
        {entries
          .filter((entry) => served || entry !== typedEntry)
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
