import { Image } from "expo-image";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { useOnline } from "../../stores/connection";
import Icon from "../Icon";

/** A private photo. It is fetched with the token, and never written to the device's disk. */
export default function ChatPhoto({ source: { uri, headers }, fit = "cover", style }) {
  // A photo first shown offline is loaded anew once there is a connection.
  const online = useOnline();
  const [wasOnline, setWasOnline] = useState(online);
  if (online && !wasOnline) setWasOnline(true);
  const authorization = headers?.authorization;
  // On the web, expo-image fetches again for every new source object.
  const source = useMemo(
    () => ({ uri, headers: authorization && { authorization } }),
    [uri, authorization],
  );
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" size={24} color={colors.fieldEdge} />
      <Image
        key={wasOnline}
        source={source}
        alt="Attached photo"
        accessibilityLabel="Attached photo"
        contentFit={fit}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.track,
    borderRadius: radii.input,
  },
});
