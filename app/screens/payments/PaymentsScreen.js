import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export default function PaymentsScreen() {
  return <Screen header={<PageHeader title="Payments" />} />;
}
