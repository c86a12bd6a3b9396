import { createContext, useContext, useEffect, useId, useMemo, useState } from "react";
import Dialog from "../components/Dialog";
import { watchUserLeaving } from "../stores/session";

const ActionsContext = createContext(null);
const ShownContext = createContext(null);

/**
 * `alert(options)` and `confirm(options)` return promises; confirm's is true or false. Options:
 * title, message, facts (rows of `{ label, value }`) or content (a node) under the message, icon,
 * confirmLabel, cancelLabel, danger.
 */
export function useDialog() {
  const actions = useContext(ActionsContext);
  if (!actions) throw new Error("useDialog needs a DialogProvider above it.");
  return actions;
}

/** iOS shows a modal over another only from inside it, so each open sheet holds an outlet too. */
export function DialogOutlet() {
  const id = useId();
  const { addOutlet } = useDialog();
  const { request, outlet } = useContext(ShownContext);
  useEffect(() => addOutlet(id), [addOutlet, id]);
  return outlet === id && request ? <Dialog {...request} /> : null;
}

export function DialogProvider({ children }) {
  const [queue, setQueue] = useState([]);
  const [outlets, setOutlets] = useState([]);

  const actions = useMemo(() => {
    const add = (setList, item) => {
      setList((list) => [...list, item]);
      return () => setList((list) => list.filter((other) => other !== item));
    };
    const ask = (options) =>
      new Promise((resolve) => {
        const remove = add(setQueue, {
          ...options,
          onAnswer(answer) {
            remove();
            resolve(answer);
          },
        });
      });
    return {
      alert: (options) => ask({ confirmLabel: "OK", ...options }),
      confirm: (options) => ask({ confirmLabel: "Continue", cancelLabel: "Cancel", ...options }),
      addOutlet: (id) => add(setOutlets, id),
    };
  }, []);

  // A question put to one user must not wait on screen for the next.
  useEffect(
    () => watchUserLeaving(() => queue.forEach(({ onAnswer }) => onAnswer(false))),
    [queue],
  );

  return (
    <ActionsContext value={actions}>
      <ShownContext value={{ request: queue[0], outlet: outlets.at(-1) }}>
        <DialogOutlet />
        {children}
      </ShownContext>
    </ActionsContext>
  );
}
