import { useWindowDimensions } from "react-native";
import { layout } from "../../constants/theme";

export default function useWide() {
  return useWindowDimensions().width >= layout.wideFrom;
}
