import { colors } from "../../constants/theme";
import IconButton from "../IconButton";

export default function SaveButton({ name, saved, ...props }) {
  return (
    <IconButton
      icon={saved ? "heart" : "heart-outline"}
      label={saved ? `Remove ${name} from saved` : `Save ${name}`}
      color={saved ? colors.accent : colors.text}
      fill={colors.card}
      {...props}
    />
  );
}
