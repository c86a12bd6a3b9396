import { StyleSheet, View } from "react-native";
import { NOTICE_DAYS } from "../../../rules/notice";
import { colors, layout, radii, space } from "../../constants/theme";
import useWide from "../../hooks/device/useWide";
import useWordRoom from "../../hooks/device/useWordRoom";
import { initials } from "../../utils/format";
import AppText from "../AppText";
import Avatar from "../Avatar";
import DarkHeader from "../DarkHeader";
import Icon from "../Icon";
import IconBox from "../IconBox";
import IconButton from "../IconButton";
import Touchable from "../Touchable";

const ON_DARK = { fill: colors.darkRaised, color: colors.onDark };

/** The city and the account, with `search` between them or, on a phone, under them. */
export default function BrowseHeader({
  place,
  user,
  search,
  onChangeMarket,
  onOpenSaved,
  onOpenAccount,
}) {
  const wide = useWide();
  const room = useWordRoom(105, 72);
  return (
    <DarkHeader maxWidth={layout.site}>
      <View style={styles.row}>
        <View role="heading" aria-level={1} style={[styles.heading, room]}>
          <Touchable
            label={`Cars in ${place}. Change city`}
            onPress={onChangeMarket}
            style={styles.place}
          >
            <IconBox
              round
              size={40}
              name="location"
              fill={colors.accentOnDark}
              color={colors.accent}
            />
            <View style={styles.names}>
              <AppText variant="tiny" color={colors.onDarkMuted}>
                Cars in
              </AppText>
              <AppText variant={wide ? "title" : "cardTitle"} color={colors.onDark}>
                {place}
              </AppText>
            </View>
            <Icon name="chevron-down" size={16} color={colors.onDarkMuted} />
          </Touchable>
        </View>
        {wide && <View style={styles.wideSearch}>{search}</View>}
        {wide && (
          <AppText variant="support" color={colors.onDarkMuted} style={styles.promise}>
            Warranty, maintenance and roadside help included. Return with {NOTICE_DAYS} days'
            notice.
          </AppText>
        )}
        <View style={styles.buttons}>
          <IconButton icon="heart-outline" label="Saved cars" onPress={onOpenSaved} {...ON_DARK} />
          {user ? (
            <Touchable label={`Your account (${initials(user.name)})`} onPress={onOpenAccount}>
              <Avatar name={user.name} />
            </Touchable>
          ) : (
            <IconButton
              icon="person-outline"
              label="Your account"
              onPress={onOpenAccount}
              {...ON_DARK}
            />
          )}
        </View>
      </View>
      {!wide && search && <View style={styles.search}>{search}</View>}
    </DarkHeader>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.sm,
  },
  heading: { flexDirection: "row" },
  buttons: { flexDirection: "row", gap: space.sm },
  place: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    borderRadius: radii.row,
  },
  names: { flexShrink: 1 },
  search: { marginTop: 10, marginBottom: -space.xs },
  wideSearch: { width: "34%" },
  promise: {
    flexBasis: 150,
    flexGrow: 4,
    maxWidth: 380,
    marginHorizontal: space.lg,
    textAlign: "right",
  },
});
