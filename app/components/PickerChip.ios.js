import { useState } from "react";
import Button from "./Button";
import ChipFace from "./ChipFace";
import OptionPicker from "./OptionPicker";
import Sheet from "./Sheet";
import Touchable from "./Touchable";

// The picker of iOS is a tall wheel, so the chip opens it in a sheet.
export default function PickerChip({ icon, text, style, ...picker }) {
  const [open, setOpen] = useState(false);
  const chosen = picker.options.find(({ value }) => value === picker.value);
  const close = () => setOpen(false);
  return (
    <>
      <Touchable
        label={picker.label}
        aria-valuetext={chosen?.label}
        onPress={() => setOpen(true)}
        style={style}
      >
        <ChipFace
          icon={icon}
          label={text ?? chosen?.label ?? picker.label}
          endIcon="chevron-down"
        />
      </Touchable>
      <Sheet
        visible={open}
        title={picker.label}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <OptionPicker {...picker} />
      </Sheet>
    </>
  );
}
