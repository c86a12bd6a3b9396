import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** Fills its parent with an address or an imported image. Phones keep it on disk, so a car seen once shows offline. */
export default function Picture({ source, alt = "", fit = "cover", onError }) {
  return (
    <Image
      source={source}
      alt={alt}
      accessible={Boolean(alt)}
      contentFit={fit}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
