import { useEffect, useRef } from "react";

/** A ref for a field that keeps its own text while typed in, and otherwise follows the address. */
export default function useFilterField(value = "") {
  const field = useRef();
  useEffect(() => {
    if (document.activeElement !== field.current) field.current.value = value;
  }, [value]);
  return field;
}
