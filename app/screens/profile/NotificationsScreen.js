import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export default function NotificationsScreen() {
  return <Screen header={<PageHeader title="Notifications" />} />;
}
