import { Navigate } from "react-router";
import Page from "../components/Page.jsx";
import QueryState from "../components/QueryState.jsx";
import { QUEUES } from "../components/queues/queues.jsx";
import useRecord from "../hooks/useRecord.js";

export default function HomePage() {
  const query = useRecord("/staff/queues");
  const mostUrgent = (counts) => Object.keys(QUEUES).find((name) => counts[name] > 0) ?? "chats";
  return (
    <Page title="Queues">
      <QueryState query={query}>
        {(counts) => <Navigate replace to={`/queues/${mostUrgent(counts)}`} />}
      </QueryState>
    </Page>
  );
}
