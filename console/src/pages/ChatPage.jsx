import { Button } from "@mantine/core";
import { useEffect, useState } from "react";
import { post } from "../api/client.js";
import Card from "../components/Card.jsx";
import Composer from "../components/chat/Composer.jsx";
import Thread from "../components/chat/Thread.jsx";
import Columns from "../components/Columns.jsx";
import ContactLinks from "../components/customer/ContactLinks.jsx";
import CurrentCar from "../components/customer/CurrentCar.jsx";
import LinkSummary from "../components/customer/LinkSummary.jsx";
import Payments from "../components/customer/Payments.jsx";
import Notice from "../components/Notice.jsx";
import Page from "../components/Page.jsx";
import Pager from "../components/Pager.jsx";
import Pill from "../components/Pill.jsx";
import QueryState from "../components/QueryState.jsx";
import RecordPage from "../components/RecordPage.jsx";
import useAction from "../hooks/useAction.js";
import usePagedList from "../hooks/usePagedList.js";
import { nameOf } from "../utils/format.js";

function Conversation({ customer }) {
  const path = `/staff/chats/${customer.id}`;
  const { query, ...paging } = usePagedList(path, {}, 50);
  const messages = query.data?.items ?? [];
  // Older pages do not show what arrives, so it does not count as seen there.
  const [lastShownId, setLastShownId] = useState(null);
  const newestId = paging.page === 1 && !query.isPlaceholderData && messages[0]?.id;
  if (newestId && newestId !== lastShownId) setLastShownId(newestId);
  const unreadId = messages.find(({ fromAgent, status }) => !fromAgent && status === "sent")?.id;
  const { mutate: markRead } = useAction(() => post(`${path}/read`));
  const close = useAction(() => post(`${path}/close`, { lastMessageId: messages[0].id }));

  useEffect(() => {
    if (unreadId) markRead();
  }, [unreadId, markRead]);

  const canClose = customer.chatWaitingSince && paging.page === 1 && messages.length > 0;
  const actions = (
    <>
      {canClose && (
        <Button variant="default" loading={close.isPending} onClick={() => close.mutate()}>
          No answer needed
        </Button>
      )}
      <ContactLinks userId={customer.id} only={["customers"]} />
    </>
  );
  const side = (
    <>
      <CurrentCar userId={customer.id} />
      <Payments userId={customer.id} balanceDueCents={customer.balanceDueCents} brief />
      <LinkSummary customer={customer} />
    </>
  );

  return (
    <Page
      kind="Chat"
      title={nameOf(customer)}
      status={customer.chatWaitingSince && <Pill status="unanswered" />}
      note={[customer.email, customer.phone].filter(Boolean).join(" · ")}
      actions={actions}
    >
      <Notice>{close.error?.message}</Notice>
      <Columns side={side}>
        <Card>
          <Pager {...paging} labels={["Newer", "Older"]} />
          <QueryState query={query}>{({ items }) => <Thread messages={items} />}</QueryState>
          {!customer.deletedAt && <Composer userId={customer.id} lastMessageId={lastShownId} />}
        </Card>
      </Columns>
    </Page>
  );
}

export default function ChatPage() {
  return (
    <RecordPage path="/staff/customers" kind="Chat">
      {(customer) => <Conversation customer={customer} />}
    </RecordPage>
  );
}
