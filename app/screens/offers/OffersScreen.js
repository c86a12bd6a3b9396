import LightHeader from "../../components/LightHeader";
import Screen from "../../components/Screen";

export default function OffersScreen() {
  return <Screen header={<LightHeader title="Offers" />} />;
}
