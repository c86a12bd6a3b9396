import EmptyState from "../../components/EmptyState";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";
import { linkTo } from "../../routing/links";

export default function NotFoundScreen() {
  return (
    <Screen header={<PageHeader title="Page not found" />}>
      <EmptyState
        icon="compass-outline"
        title="There is no page at this address"
        message="The link may be old or incomplete."
        action={{ label: "Go to the home page", ...linkTo("Welcome") }}
      />
    </Screen>
  );
}
