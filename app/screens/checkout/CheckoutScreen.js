import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export default function CheckoutScreen() {
  return <Screen header={<PageHeader title="Checkout" />} />;
}
