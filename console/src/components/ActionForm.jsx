import { Button, Group, Stack } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useRef } from "react";
import useAction from "../hooks/useAction.js";
import Notice from "./Notice.jsx";

/**
 * A form that sends `submit(values)`. `children(form)` are its fields. A refusal that names a
 * field shows beside it, any other above the button, and what was typed stays.
 */
export default function ActionForm(props) {
  const { values = {}, validate, submit, done, onDone, onCancel, children } = props;
  const { label, variant, disabled } = props;
  const element = useRef();
  const form = useForm({ initialValues: values, validate });
  const isBesideField = ({ fields = {} }) => Object.keys(fields).some((name) => name in values);
  const focusError = () =>
    requestAnimationFrame(() => element.current?.querySelector("[aria-invalid=true]")?.focus());

  const action = useAction(submit, {
    done,
    onSuccess(answer) {
      form.resetDirty();
      onDone?.(answer, form);
    },
    onError({ fields = {} }) {
      form.setErrors(fields);
      focusError();
    },
  });
  const send = (typed) => action.isPending || action.mutate(typed);

  return (
    <Stack component="form" ref={element} noValidate onSubmit={form.onSubmit(send, focusError)}>
      {typeof children === "function" ? children(form) : children}
      <Notice>{action.error && !isBesideField(action.error) && action.error.message}</Notice>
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
