import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export default function ProfileDetailsScreen() {
  return <Screen header={<PageHeader title="Personal details" />} />;
}
