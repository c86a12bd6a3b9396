import { Picker } from "@react-native-picker/picker";

/** The platform's picker over `options`, which are `{ value, label }` with string values. */
export default function OptionPicker({ label, options, value, onChange, ...props }) {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(next) => onChange(next)}
      {...props}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}
