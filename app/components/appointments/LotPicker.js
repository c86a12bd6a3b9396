import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import ChoiceRow from "../ChoiceRow";
import LotMap from "../map/LotMap";
import QueryState from "../QueryState";
import Section from "../Section";

/** The lot of a `booking`, from a list, and `withMap` from the map too. */
export default function LotPicker({ booking: { lots, lotId, chooseLot }, withMap = false }) {
  return (
    <Section small title="Where">
      <QueryState query={lots}>
        {(all) => (
          <>
            {withMap && (
              <LotMap lots={all} selectedId={lotId} onSelect={({ id }) => chooseLot(id)} />
            )}
            <View role="radiogroup" aria-label="Lots" style={styles.list}>
              {all.map(({ id, name, address, hours }) => (
                <ChoiceRow
                  key={id}
                  title={name}
                  subtitle={`${address}\n${hours}`}
                  selected={id === lotId}
                  onPress={() => chooseLot(id)}
                />
              ))}
            </View>
          </>
        )}
      </QueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
