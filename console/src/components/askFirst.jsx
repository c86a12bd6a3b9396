import { Text } from "@mantine/core";
import { modals } from "@mantine/modals";
import ActionForm from "./ActionForm.jsx";

/** A dialog that says what an action does, takes its `fields(form)` if any, and then does it. */
export default function askFirst({ title, explanation, fields, size = 480, onDone, ...action }) {
  function handleDone(answer) {
    modals.closeAll();
    onDone?.(answer);
  }
  modals.open({
    title,
    size,
    children: (
      <ActionForm {...action} onDone={handleDone} onCancel={() => modals.closeAll()}>
        {(form) => (
          <>
            {explanation && <Text>{explanation}</Text>}
            {fields?.(form)}
          </>
        )}
      </ActionForm>
    ),
  });
}
