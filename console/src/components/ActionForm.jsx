import { Button, Group, Stack } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useRef, useState } from "react";
import useAction from "../hooks/useAction.js";
import { describeFields } from "../utils/describeAudit.js";
import Notice from "./Notice.jsx";
import StaleNotice from "./StaleNotice.jsx";

/**
 * A form that sends `submit(values, seen)`. `children(form)` are its fields. A refusal that names a
 * field shows beside it, any other above the button, and what was typed stays. `seen` is what the
 * record held when the form opened; `onSeen(current, form)` hears that the agent read a change to it.
 */
export default function ActionForm(props) {
  const { values = {}, validate, submit, done, onDone, onCancel, children } = props;
  const { label, variant, disabled } = props;
  const element = useRef();
  const [seenSince, setSeenSince] = useState({});
  const form = useForm({ initialValues: values, validate });
  const isBesideField = ({ fields = {} }) => Object.keys(fields).some((name) => name in values);
  const focusError = () =>
    requestAnimationFrame(() => element.current?.querySelector("[aria-invalid=true]")?.focus());

  const action = useAction(
    (typed) => submit(typed, props.seen && { ...props.seen, ...seenSince }),
    {
      done,
      onSuccess(answer) {
        form.resetDirty();
        setSeenSince({});
        onDone?.(answer, form);
      },
      onError({ fields = {} }) {
        form.setErrors(fields);
        focusError();
      },
    },
  );
  const send = (typed) => action.isPending || action.mutate(typed);

  const current = props.seen && action.error?.current;
  function handleSeen() {
    setSeenSince({ ...seenSince, ...current });
    props.onSeen?.(current, form);
    action.reset();
  }

  return (
    <Stack component="form" ref={element} noValidate onSubmit={form.onSubmit(send, focusError)}>
      {typeof children === "function" ? children(form) : children}
      {current ? (
        <StaleNotice onSeen={handleSeen}>
          {`${action.error.message} Now: ${describeFields(current)}.`}
        </StaleNotice>
      ) : (
        <Notice>{action.error && !isBesideField(action.error) && action.error.message}</Notice>
      )}
      <Group justify="flex-end" gap="xs" grow={props.wide}>
        {onCancel && (
          <Button variant="default" onClick={onCancel}>
            Go back
          </Button>
        )}
        <Button type="submit" variant={variant} disabled={disabled} loading={action.isPending}>
          {label}
        </Button>
      </Group>
    </Stack>
  );
}
