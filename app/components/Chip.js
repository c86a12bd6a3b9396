import ChipFace from "./ChipFace";
import Touchable from "./Touchable";

/** A pill. As a "checkbox" (the default) or "radio" it announces `selected`; a "button" does not. */
export default function Chip({
  label,
  icon,
  endIcon,
  selected = false,
  role = "checkbox",
  ...props
}) {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === "button" ? undefined : selected}
      {...props}
    >
      <ChipFace label={label} icon={icon} endIcon={endIcon} selected={selected} />
    </Touchable>
  );
}
