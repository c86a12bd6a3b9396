import { useParams } from "react-router";
import Page from "../components/Page.jsx";
import { QUEUES } from "../components/queues/queues.jsx";
import QueueTiles from "../components/queues/QueueTiles.jsx";
import SearchableList from "../components/SearchableList.jsx";
import MissingPage from "./MissingPage.jsx";

export default function QueuesPage() {
  const { name } = useParams();
  if (!Object.hasOwn(QUEUES, name)) return <MissingPage />;
  const { icon, hint, ...table } = QUEUES[name];
  return (
    <Page title="Queues" note="What has waited longest, or is due soonest, comes first.">
      <QueueTiles />
      <SearchableList
        path={`/staff/queues/${name}`}
        empty={{ icon, hint, title: "Nothing is waiting" }}
        {...table}
      />
    </Page>
  );
}
