import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export default function DeliveryScreen() {
  return <Screen header={<PageHeader title="Get your car" />} />;
}
