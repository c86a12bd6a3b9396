import { Button } from "@mantine/core";
import { Link } from "react-router";
import Card from "../components/Card.jsx";
import EmptyState from "../components/EmptyState.jsx";
import Page from "../components/Page.jsx";

export default function MissingPage() {
  return (
    <Page title="Not found">
      <Card>
        <EmptyState
          icon="help"
          title="There is no such page or record"
          hint="Check the address. A deleted account takes its license scans and chat with it."
        >
          <Button component={Link} to="/">
            Go to the queues
          </Button>
        </EmptyState>
      </Card>
    </Page>
  );
}
