import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import { centsOverLimit } from "../../../rules/price";
import { colors, space } from "../../constants/theme";
import AppText from "../AppText";
import CarCard from "../catalog/CarCard";
import Icon from "../Icon";

function limitNote({ unlockedByOffer, shownMonthlyCents }, limitCents) {
  if (unlockedByOffer) {
    const text = `This offer brings it within your ${formatMoney(limitCents)} limit`;
    return { icon: "checkmark-circle", color: colors.success, text };
  }
  const overCents = centsOverLimit(shownMonthlyCents, limitCents ?? Infinity);
  if (overCents === 0) return null;
  const text = `${formatMoney(overCents)} a month over your limit`;
  return { icon: "remove-circle-outline", color: colors.textMuted, text };
}

function OfferCard({ offer, limitCents, ...card }) {
  const note = limitNote(offer, limitCents);
  return (
    <CarCard vehicle={offer} {...card}>
      {note && (
        <View style={styles.note}>
          <Icon name={note.icon} size={16} color={note.color} />
          <AppText variant="caption" color={note.color} style={styles.noteText}>
            {note.text}
          </AppText>
        </View>
      )}
      <View style={styles.figures}>
        <AppText variant="strong" color={colors.success}>
          Saves {formatMoney(offer.savingCents)} a month
        </AppText>
        <AppText variant="caption" color={colors.text}>
          Costs {formatMoney(offer.weeklyCents)} a week
        </AppText>
      </View>
    </CarCard>
  );
}

export default memo(OfferCard);

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: 6 },
  noteText: { flex: 1 },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
});
