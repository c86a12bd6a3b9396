import { StyleSheet, View } from "react-native";
import { linkEventText } from "../../../rules/driver-link";
import { colors, radii, space, tones } from "../../constants/theme";
import { formatInstant } from "../../utils/format";
import AppText from "../AppText";
import QueryState from "../QueryState";
import ShowMore from "../ShowMore";
import { LINK_PILLS } from "./linkStatuses";

function Event({ event, partnerName, timeZone, last }) {
  const { tone, label } = LINK_PILLS[event.status];
  return (
    <View role="listitem" style={styles.event}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: tones[tone].dot }]} />
        {!last && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, !last && styles.spaced]}>
        <AppText variant="strong">{label}</AppText>
        <AppText>{linkEventText(event, partnerName)}</AppText>
        <AppText variant="caption">
          {formatInstant(event.createdAt, timeZone)} · {event.accountName}
        </AppText>
      </View>
    </View>
  );
}

/** Every change to the link, newest first. */
export default function LinkHistory({ query, partnerName, timeZone }) {
  return (
    <QueryState query={query}>
      {({ items }) => (
        <>
          <View role="list" tabIndex={0} aria-label="Changes to your link">
            {items.map((event) => (
              <Event
                key={event.id}
                event={event}
                partnerName={partnerName}
                timeZone={timeZone}
                last={event === items.at(-1)}
              />
            ))}
          </View>
          <ShowMore query={query} label="Show earlier changes" />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center", gap: space.xs, paddingTop: space.xs },
  dot: { width: 12, height: 12, borderRadius: radii.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  texts: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.lg },
});
