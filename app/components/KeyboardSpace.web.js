// A browser makes room for its keyboard by itself.
export { View as default } from "react-native";
