import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export default function MarketScreen() {
  return <Screen header={<PageHeader title="Choose your city" />} />;
}
