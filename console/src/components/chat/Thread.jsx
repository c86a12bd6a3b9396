import { Box, Text } from "@mantine/core";
import { formatInstant } from "../../utils/format.js";
import EmptyState from "../EmptyState.jsx";
import PrivatePhoto from "../PrivatePhoto.jsx";
import styles from "./Thread.module.css";

function Bubble({ message: { fromAgent, body, attachmentRef, status, createdAt } }) {
  const sender = fromAgent ? "Support" : "Customer";
  return (
    <div className={styles.bubble} data-own={fromAgent}>
      {attachmentRef && (
        <Box w={200} maw="100%" mih={150} mb={4}>
          <PrivatePhoto imageRef={attachmentRef} alt={`${sender}'s photo`} height={150} />
        </Box>
      )}
      <Text className="as-typed">{body}</Text>
      <Text fz={11} fw={600} ta="right" c={fromAgent ? undefined : "dimmed"}>
        {sender} · {formatInstant(createdAt)}
        {fromAgent && status === "read" && " · Read"}
      </Text>
    </div>
  );
}

/** `messages` are newest first. The reversed box stays scrolled to its end as they arrive. */
export default function Thread({ messages }) {
  return (
    <div className={styles.scroller} role="log" aria-label="Messages" tabIndex={0}>
      <div className={styles.messages}>
        {messages.length === 0 && (
          <EmptyState
            icon="chatbubbles"
            title="No messages yet"
            hint="What you write appears in the customer's Chat."
          />
        )}
        {messages.toReversed().map((message) => (
          <Bubble key={message.id} message={message} />
        ))}
      </div>
    </div>
  );
}
