import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export default function ReturnScreen() {
  return <Screen header={<PageHeader title="Return your car" />} />;
}
