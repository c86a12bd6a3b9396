import DarkHeader from "../../components/DarkHeader";
import Screen from "../../components/Screen";

export default function BrowseScreen() {
  return <Screen header={<DarkHeader title="Browse" />} />;
}
