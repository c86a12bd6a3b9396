import { formatMoney } from "../../../rules/money";
import { goTo } from "../../routing/navigate";
import PromoBanner from "../PromoBanner";

function wordsFor({ unpaidCents, pendingCents, pendingStage }) {
  if (unpaidCents > 0) {
    const title = `${formatMoney(unpaidCents)} is unpaid`;
    return { icon: "card", title, message: "Pay now, or change your payment method." };
  }
  if (pendingCents === 0) return null;
  const payment = `your payment of ${formatMoney(pendingCents)}`;
  return {
    icon: "hourglass",
    title:
      pendingStage === "checking" ? `We're checking ${payment}` : `Your bank is sending ${payment}`,
    message: "There's nothing you need to do.",
  };
}

/** A bill that has fallen due and is not settled, by the standing's `money`. */
export default function DebtBanner({ money }) {
  const words = wordsFor(money);
  return words && <PromoBanner look="dark" {...words} onPress={() => goTo("Payments")} />;
}
