import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, layout, radii, space } from "../../constants/theme";
import useTopClearance from "../../hooks/device/useTopClearance";
import Screen from "../Screen";
import DetailBar from "./DetailBar";
import Gallery from "./Gallery";

const OVERLAP = 24;
const PHOTO_RATIO = 1.36;

/** A full-bleed photo, the page sliding over its foot, and the main button pinned below. */
export default function PhoneLayout({
  name,
  photos,
  buttons,
  summary,
  facts,
  similar,
  costs,
  wholeCost,
  details,
  links,
  action,
  onRefresh,
}) {
  const width = Math.min(useWindowDimensions().width, layout.column);
  const [pastPhoto, setPastPhoto] = useState(false);
  const handleScroll = ({ nativeEvent }) => setPastPhoto(nativeEvent.contentOffset.y > width / 2);

  return (
    <Screen
      header={<DetailBar title={name} floating={!pastPhoto} right={buttons} style={styles.bar} />}
      footer={action}
      onRefresh={onRefresh}
      scrollProps={{ onScroll: handleScroll, scrollEventThrottle: 32 }}
      contentStyle={[styles.content, { paddingTop: useTopClearance() }]}
      style={styles.screen}
    >
      <Gallery name={name} photos={photos} width={width} overlap={OVERLAP} style={styles.gallery} />
      <View style={styles.page}>
        <View style={styles.summary}>
          {summary}
          {facts}
        </View>
        {similar}
        <View style={styles.summary}>
          {costs}
          {wholeCost}
        </View>
        {details}
        {links}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  bar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  content: { gap: 0, paddingHorizontal: 0 },
  gallery: { aspectRatio: PHOTO_RATIO },
  page: {
    gap: space.xxl,
    marginTop: -OVERLAP,
    paddingHorizontal: space.lg,
    paddingTop: space.xxl,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
  },
  summary: { gap: space.lg },
});
