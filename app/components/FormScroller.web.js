// A browser scrolls to the focused field by itself.
export { ScrollView as default } from "react-native";
