import { formatDay } from "../../../rules/days";
import { formatMoney } from "../../../rules/money";
import { colors } from "../../constants/theme";
import PriceSummary from "../PriceSummary";

export default function CarCosts({
  vehicle: { upfrontCents, monthlyCents, shownMonthlyCents, driverOffer, firstChargeEstimate },
}) {
  const estimate = firstChargeEstimate ? `, around ${formatDay(firstChargeEstimate)}` : "";
  const rows = [
    driverOffer && { label: "Standard monthly price", value: formatMoney(monthlyCents) },
    driverOffer && {
      label: "Driver saving",
      value: `−${formatMoney(monthlyCents - shownMonthlyCents)}`,
      color: colors.success,
    },
    {
      label: "Every month",
      value: formatMoney(shownMonthlyCents),
      note: `First charged one month after you get the car${estimate}.`,
    },
  ];
  const total = {
    label: "Due today",
    value: formatMoney(upfrontCents),
    note: "A one-time upfront fee, paid after you sign. It isn't your first month, and it doesn't come back when you return the car.",
  };
  return <PriceSummary title="What you pay" rows={rows} total={total} />;
}
