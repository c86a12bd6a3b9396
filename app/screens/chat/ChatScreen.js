import LightHeader from "../../components/LightHeader";
import Screen from "../../components/Screen";

export default function ChatScreen() {
  return <Screen header={<LightHeader title="Chat" />} />;
}
