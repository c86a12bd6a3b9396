import { useId, useLayoutEffect } from "react";
import { create } from "zustand";

/** The native modals that want the screen. The first has it. */
export const useModalLine = create(() => ({ line: [] }));

const change = (edit) => useModalLine.setState(({ line }) => ({ line: edit(line) }));

/** Whether a modal that is `wanted` may show. Afterwards it keeps its place for `leavingMs`. */
export default function useModalTurn(wanted, leavingMs) {
  const id = useId();
  useLayoutEffect(() => {
    if (!wanted) return;
    change((line) => [...line, id]);
    // One that comes back meanwhile stands in the line twice, and gives up only its first place.
    const leave = () => change((line) => line.filter((_, at) => at !== line.indexOf(id)));
    return () => void setTimeout(leave, leavingMs);
  }, [id, wanted, leavingMs]);
  return useModalLine(({ line }) => line[0] === id) && wanted;
}
