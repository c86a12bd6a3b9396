import DarkHeader from "../../components/DarkHeader";
import Screen from "../../components/Screen";

export default function MyCarScreen() {
  return <Screen header={<DarkHeader title="My Car" />} />;
}
