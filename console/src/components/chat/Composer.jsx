import { ActionIcon, Button, FileButton, Group, Stack, Textarea } from "@mantine/core";
import { useForm } from "@mantine/form";
import { randomId } from "@mantine/hooks";
import { useRef } from "react";
import { fieldError } from "../../../../rules/fields.js";
import { PHOTO_TYPES, post, uploadPhoto } from "../../api/client.js";
import useAction from "../../hooks/useAction.js";
import Icon from "../Icon.jsx";
import LeaveGuard from "../LeaveGuard.jsx";
import Notice from "../Notice.jsx";

const NEW_MESSAGE = "A new message has arrived. Read it, then send again.";

/** `lastMessageId` is the newest message that the agent has been shown. */
export default function Composer({ userId, lastMessageId }) {
  // Sending the same words again after a lost answer reuses the id, so they arrive once.
  const clientId = useRef();
  const resetPicker = useRef();
  const form = useForm({
    initialValues: { body: "", photo: null },
    validate: { body: (body) => fieldError("chatBody", body) },
    onValuesChange: () => (clientId.current = randomId() + Date.now()),
  });
  const { body, photo } = form.values;
  const isEmpty = !body.trim() && !photo;

  function attach(file) {
    form.setFieldValue("photo", file);
    resetPicker.current();
  }

  const send = useAction(async () => {
    const attachmentRef = photo && (await uploadPhoto("/uploads", photo)).ref;
    await post(`/staff/chats/${userId}`, {
      clientId: clientId.current,
      body: body.trim(),
      attachmentRef,
      seen: { lastMessageId },
    });
    form.reset();
  });
  const handleSubmit = form.onSubmit(() => isEmpty || send.isPending || send.mutate());

  function handleKey(event) {
    if (event.key === "Enter" && !event.shiftKey && !event.nativeEvent.isComposing)
      handleSubmit(event);
  }

  return (
    <Stack component="form" gap="xs" onSubmit={handleSubmit}>
      <LeaveGuard form={form} />
      <Notice>
        {send.error && `Not sent. ${send.error.current ? NEW_MESSAGE : send.error.message}`}
      </Notice>
      {photo && (
        <Group>
          <Button
            variant="default"
            aria-label={`Remove ${photo.name}`}
            rightSection={<Icon name="close" size={18} />}
            onClick={() => attach(null)}
          >
            <span className="as-typed">{photo.name}</span>
          </Button>
        </Group>
      )}
      <Group gap="xs" align="flex-start">
        <FileButton accept={PHOTO_TYPES} resetRef={resetPicker} onChange={attach}>
          {(props) => (
            <ActionIcon
              {...props}
              variant="default"
              size={44}
              radius="lg"
              aria-label="Attach a photo"
            >
              <Icon name="image-outline" />
            </ActionIcon>
          )}
        </FileButton>
        <Textarea
          aria-label="Reply"
          placeholder="Write a reply"
          description="Enter sends. Shift and Enter start a new line."
          flex="1 1 8rem"
          radius="lg"
          autosize
          maxRows={6}
          styles={{ input: { paddingBlock: 10 } }}
          readOnly={send.isPending && !isEmpty}
          {...form.getInputProps("body")}
          onKeyDown={handleKey}
        />
        <Button type="submit" disabled={isEmpty} loading={send.isPending}>
          Send
        </Button>
      </Group>
    </Stack>
  );
}
