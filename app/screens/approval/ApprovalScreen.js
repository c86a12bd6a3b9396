import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export default function ApprovalScreen() {
  return <Screen header={<PageHeader title="Get approved" />} />;
}
