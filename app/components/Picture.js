import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** Fills its parent. Phones keep it on disk, so a car seen once shows offline. */
export default function Picture({ uri, alt, onError }) {
  return (
    <Image
      source={uri}
      alt={alt}
      accessible={Boolean(alt)}
      recyclingKey={uri}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
