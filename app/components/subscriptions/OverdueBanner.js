import { goTo } from "../../routing/navigate";
import { overdueWords } from "../../utils/standingWords";
import PromoBanner from "../PromoBanner";

/** Shows nothing unless the `subscription` is past its return day. */
export default function OverdueBanner({ subscription }) {
  if (!subscription?.overdue) return null;
  const words = overdueWords(subscription);
  return <PromoBanner look="dark" icon="alarm" {...words} onPress={() => goTo("Return")} />;
}
