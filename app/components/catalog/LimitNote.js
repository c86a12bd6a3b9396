import { formatMoney } from "../../../rules/money";
import { centsOverLimit } from "../../../rules/price";
import { goTo } from "../../routing/navigate";
import Button from "../Button";
import Notice from "../Notice";

export const askForMore = (vehicle) => ({
  label: "Ask for a higher limit",
  onPress: () => goTo("Chat", { limitFor: vehicle.id }),
});

/** For a car above the viewer's limit, or before approval the usual one: says so, and offers help. */
export default function LimitNote({ vehicle, status, usualLimitCents = Infinity }) {
  const overUsual =
    status.needsApproval && centsOverLimit(vehicle.shownMonthlyCents, usualLimitCents);
  if (!status.overLimit && !overUsual) return null;
  const ask = <Button small variant="outline" icon="chatbubble-outline" {...askForMore(vehicle)} />;
  if (status.overLimit) return ask;
  return (
    <Notice
      title={`${formatMoney(overUsual)} a month over the usual limit`}
      message={`A license scan usually approves up to ${formatMoney(usualLimitCents)} a month, with no credit check. Our team can allow more.`}
    >
      {ask}
    </Notice>
  );
}
