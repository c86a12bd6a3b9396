import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export default function DriverLinkReturnScreen() {
  return <Screen header={<PageHeader title="Link your driver account" />} />;
}
