import { StyleSheet, View } from "react-native";
import { colors, radii, space, tones } from "../../constants/theme";
import { formatClock } from "../../utils/times";
import AppText from "../AppText";
import Button from "../Button";
import Icon from "../Icon";
import IconBox from "../IconBox";
import Touchable from "../Touchable";
import ChatPhoto from "./ChatPhoto";

const AVATAR = 36;
const MARKS = {
  queued: { icon: "time-outline", label: "Queued", color: tones.waiting.text },
  sending: { icon: "ellipsis-horizontal", label: "Sending" },
  sent: { icon: "checkmark", label: "Sent" },
  read: { icon: "checkmark-done", label: "Read" },
  refused: { icon: "alert-circle", label: "Not sent", color: colors.danger },
};

function Mark({ status }) {
  const { icon, label, color = colors.textMuted } = MARKS[status];
  return (
    <>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="tiny" color={color}>
        {label}
      </AppText>
    </>
  );
}

function Refusal({ message }) {
  return (
    <>
      <AppText role="alert" variant="caption" color={colors.danger}>
        {message.refusal}
      </AppText>
      <View style={styles.choices}>
        <Button small variant="outline" label="Delete" onPress={message.discard} />
        <Button small variant="dark" label="Send again" onPress={message.retry} />
      </View>
    </>
  );
}

/** One message. Support's avatar marks only the one that `opensRun`. */
export default function Bubble({ message, opensRun, timeZone, onOpenPhoto }) {
  const { fromAgent, body, source, status, createdAt } = message;
  const delivered = status === "sent" || status === "read";
  return (
    <View style={[styles.row, !fromAgent && styles.ownRow]}>
      {fromAgent && (
        <View style={styles.avatar}>
          {opensRun && (
            <IconBox round size={AVATAR} name="headset" fill={colors.dark} color={colors.onDark} />
          )}
        </View>
      )}
      <View style={[styles.stack, !fromAgent && styles.ownStack]}>
        <View
          style={[
            styles.bubble,
            fromAgent ? styles.theirs : styles.own,
            !delivered && styles.unsent,
          ]}
        >
          {source && (
            <Touchable label="Open the photo" onPress={() => onOpenPhoto(source)}>
              <ChatPhoto source={source} style={styles.photo} />
            </Touchable>
          )}
          {body ? (
            <AppText selectable variant="label">
              {body}
            </AppText>
          ) : null}
        </View>
        <View accessible style={styles.meta}>
          <AppText variant="tiny">
            {fromAgent && "Support · "}
            {formatClock(createdAt, timeZone)}
          </AppText>
          {!fromAgent && <Mark status={status} />}
        </View>
        {message.refusal && <Refusal message={message} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  ownRow: { justifyContent: "flex-end" },
  avatar: { width: AVATAR },
  stack: { maxWidth: "78%", alignItems: "flex-start", gap: space.xs },
  ownStack: { alignItems: "flex-end" },
  bubble: { maxWidth: "100%", gap: space.sm, padding: space.md, borderRadius: radii.button },
  theirs: { backgroundColor: colors.card, borderBottomLeftRadius: 4 },
  own: { backgroundColor: colors.accent, borderBottomRightRadius: 4 },
  unsent: { backgroundColor: colors.accentLine },
  photo: { width: 160 },
  meta: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  choices: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: space.sm },
});
