import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";

export default function Icon({ name, size = 20 }) {
  return (
    <span aria-hidden className="icon" style={{ fontSize: `${size / 16}rem` }}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
