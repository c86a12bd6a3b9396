import { useState } from "react";
import ChatPhoto from "../../components/chat/ChatPhoto";
import Composer from "../../components/chat/Composer";
import MessageList from "../../components/chat/MessageList";
import EmptyState from "../../components/EmptyState";
import LightHeader from "../../components/LightHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import Sheet from "../../components/Sheet";
import ShowMore from "../../components/ShowMore";
import { useCurrentMarket } from "../../hooks/catalog/markets";
import useLimitRequest from "../../hooks/chat/limitRequest";
import { useDraft } from "../../hooks/chat/outbox";
import { useThread } from "../../hooks/chat/thread";
import useStayAtEnd from "../../hooks/device/useStayAtEnd";
import { useOnline } from "../../stores/connection";

// The draft lives here, so that typing does not redraw the thread.
function DraftComposer({ limitFor }) {
  const draft = useDraft();
  useLimitRequest(limitFor, draft.setText);
  return <Composer draft={draft} />;
}

export default function ChatScreen({ route }) {
  const { query, messages } = useThread();
  const timeZone = useCurrentMarket().market?.timeZone;
  const scrollProps = useStayAtEnd(messages.at(-1)?.key);
  const [photo, setPhoto] = useState(null);
  const subtitle = useOnline()
    ? "A person from our team answers."
    : "Messages go once you reconnect.";

  return (
    <Screen
      header={<LightHeader title="Chat" subtitle={subtitle} />}
      footer={<DraftComposer limitFor={route.params?.limitFor} />}
      scrollProps={scrollProps}
    >
      <QueryState query={query}>
        {() =>
          messages.length === 0 && (
            <EmptyState
              icon="chatbubbles-outline"
              title="How can we help?"
              message="Ask about a car, a bill or your contract, or tell us what we could do better."
            />
          )
        }
      </QueryState>
      <ShowMore query={query} label="Show earlier messages" />
      <MessageList messages={messages} timeZone={timeZone} onOpenPhoto={setPhoto} />
      <Sheet visible={Boolean(photo)} title="Photo" onClose={() => setPhoto(null)}>
        {photo && <ChatPhoto source={photo} fit="contain" />}
      </Sheet>
    </Screen>
  );
}
