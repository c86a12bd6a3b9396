import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export default function WelcomeScreen() {
  return <Screen header={<PageHeader title="Welcome" />} />;
}
