import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, layout, radii } from "../../constants/theme";
import { CARD_WIDTH, photoUrl } from "../../utils/photoUrl";
import Icon from "../Icon";
import Picture from "../Picture";

/** One of a car's `photos`. `width` is about how wide it shows, which picks the file's size. */
export default function CarPhoto({ photo, alt = "", width = CARD_WIDTH, style, children }) {
  const [broken, setBroken] = useState(null);
  return (
    <View style={[styles.frame, style]}>
      {photo && photo !== broken ? (
        <Picture source={photoUrl(photo, width)} alt={alt} onError={() => setBroken(photo)} />
      ) : (
        <Icon name="car-sport-outline" size={Math.min(width / 3, 56)} color={colors.fieldEdge} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: layout.photoRatio,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.track,
    borderRadius: radii.panel,
  },
});
