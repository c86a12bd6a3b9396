import Page from "../components/Page.jsx";
import Pill from "../components/Pill.jsx";
import { THREAD_COLUMNS } from "../components/queues/queues.jsx";
import SearchableList from "../components/SearchableList.jsx";
import { fromNow } from "../utils/format.js";

const COLUMNS = {
  ...THREAD_COLUMNS,
  When: ({ lastMessageAt }) => fromNow(lastMessageAt),
  Status: ({ waitingSince }) => <Pill status={waitingSince ? "unanswered" : "answered"} />,
};

export default function ChatsPage() {
  return (
    <Page title="Chats" note="Every thread, the latest first.">
      <SearchableList
        label="Threads"
        path="/staff/chats"
        columns={COLUMNS}
        rowLink={({ customer }) => `/chats/${customer.id}`}
        empty={{
          icon: "chatbubbles",
          title: "No chats yet",
          hint: "To write first, open a customer and choose Chat.",
        }}
      />
    </Page>
  );
}
