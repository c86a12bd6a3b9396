import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, shadows, space, tones } from "../constants/theme";
import AppText from "./AppText";
import Button from "./Button";
import IconBox from "./IconBox";
import Overlay from "./Overlay";
import Panel from "./Panel";
import ValueRow from "./ValueRow";

const DANGER = { color: colors.danger, fill: tones.failed.fill };

/** Screens open it through useDialog(). */
export default function Dialog({
  title,
  message,
  facts,
  content,
  icon = "information-circle-outline",
  confirmLabel,
  cancelLabel,
  danger = false,
  onAnswer,
}) {
  return (
    <Overlay visible label={title} onClose={() => onAnswer(false)}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.body}>
          <IconBox round size={72} name={icon} style={styles.icon} {...(danger && DANGER)} />
          <AppText variant="heading" level={2} center>
            {title}
          </AppText>
          {message ? <AppText center>{message}</AppText> : null}
          {facts && (
            <Panel>
              {facts.map((fact) => (
                <ValueRow key={fact.label} {...fact} />
              ))}
            </Panel>
          )}
          {content}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={danger ? "danger" : "primary"}
              onPress={() => onAnswer(true)}
            />
            {cancelLabel && (
              <Button label={cancelLabel} variant="quiet" onPress={() => onAnswer(false)} />
            )}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 400,
    maxHeight: "92%",
    backgroundColor: colors.card,
    borderRadius: radii.dialog,
    boxShadow: shadows.dialog,
  },
  body: { gap: space.md, padding: space.xxl },
  icon: { alignSelf: "center" },
  buttons: { gap: space.sm, marginTop: space.sm },
});
