import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

const WHEN = Platform.OS === "ios" ? "Will" : "Did";

export default function useKeyboardOpen() {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}
