import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import useAnnouncement from "../../hooks/device/useAnnouncement";
import { formatDayOf } from "../../utils/times";
import AppText from "../AppText";
import Bubble from "./Bubble";

export default function MessageList({ messages, timeZone, onOpenPhoto }) {
  const days = messages.map(({ createdAt }) => formatDayOf(createdAt, timeZone));
  const latest = messages.at(-1);
  useAnnouncement(latest?.fromAgent && latest.body);
  return (
    <View role="log" aria-label="Messages" aria-live="polite" style={styles.list}>
      {messages.map((message, index) => {
        const opensDay = days[index] !== days[index - 1];
        return (
          <Fragment key={message.key}>
            {opensDay && (
              <AppText variant="eyebrow" center>
                {days[index]}
              </AppText>
            )}
            <Bubble
              message={message}
              opensRun={opensDay || !messages[index - 1].fromAgent}
              timeZone={timeZone}
              onOpenPhoto={onOpenPhoto}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: "flex-end", gap: space.md },
});
