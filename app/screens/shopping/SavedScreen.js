import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export default function SavedScreen() {
  return <Screen header={<PageHeader title="Saved cars" />} />;
}
