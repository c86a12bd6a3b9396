import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import { APPOINTMENT_KINDS } from "../../utils/appointments";
import { formatMeeting } from "../../utils/times";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import IconBox from "../IconBox";
import Notice from "../Notice";

export default function AppointmentCard({ appointment, timeZone, onChange, onCancel, cancelling }) {
  const { kind, slotStart, lotName, address, missed } = appointment;
  const { title, icon } = APPOINTMENT_KINDS[kind];
  const name = title.toLowerCase();
  const verb = missed ? "Rebook" : "Change";
  return (
    <Card>
      <View style={styles.row}>
        <IconBox name={icon} />
        <View style={styles.texts}>
          <AppText variant="eyebrow">{title}</AppText>
          <AppText variant="cardTitle">{formatMeeting(slotStart, timeZone)}</AppText>
          <AppText variant="caption">{lotName ? `${lotName}, ${address}` : address}</AppText>
        </View>
      </View>
      {missed && (
        <Notice title="This time has passed" message="If you missed it, choose another." />
      )}
      <View style={styles.buttons}>
        <Button
          small
          variant="quiet"
          label={verb}
          aria-label={`${verb} ${name}`}
          onPress={onChange}
          style={styles.button}
        />
        {onCancel && (
          <Button
            small
            variant="outline"
            label="Cancel"
            aria-label={`Cancel ${name}`}
            busy={cancelling}
            onPress={onCancel}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: 2 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
