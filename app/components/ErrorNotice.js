import Notice from "./Notice";

/** A failed action's message, or nothing while there is no `error`. */
export default function ErrorNotice({ error }) {
  return error ? <Notice tone="failed" message={error.message} /> : null;
}
