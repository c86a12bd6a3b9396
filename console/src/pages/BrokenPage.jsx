import { Button } from "@mantine/core";
import Card from "../components/Card.jsx";
import EmptyState from "../components/EmptyState.jsx";
import Page from "../components/Page.jsx";

export default function BrokenPage() {
  return (
    <Page title="Something went wrong">
      <Card>
        <EmptyState
          icon="alert"
          title="This page could not be shown"
          hint="What you had saved is safe."
        >
          <Button onClick={() => location.reload()}>Reload</Button>
        </EmptyState>
      </Card>
    </Page>
  );
}
