import DarkHeader from "../../components/DarkHeader";
import Screen from "../../components/Screen";

export default function ProfileScreen() {
  return <Screen header={<DarkHeader title="Profile" />} />;
}
