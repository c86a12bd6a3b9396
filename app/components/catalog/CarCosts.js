import { formatDay } from "../../../rules/days";
import { formatMoney } from "../../../rules/money";
import { colors } from "../../constants/theme";
import { upfrontLine } from "../../utils/standingWords";
import { weeklyRow } from "../../utils/weeklyRow";
import PriceSummary from "../PriceSummary";

const FEE_NOTE =
  "A one-time upfront fee, paid after you sign. It isn't your first month, and it doesn't come back when you return the car.";

export default function CarCosts({
  vehicle: { own, upfrontCents, monthlyCents, shownMonthlyCents, driverOffer, firstChargeEstimate },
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
      note: !own?.startDate && `First charged one month after you get the car${estimate}.`,
    },
    driverOffer && weeklyRow(shownMonthlyCents),
  ];
  const total = own
    ? upfrontLine(own)
    : { label: "Due today", value: formatMoney(upfrontCents), note: upfrontCents > 0 && FEE_NOTE };
  return <PriceSummary title="What you pay" rows={rows} total={total} />;
}
