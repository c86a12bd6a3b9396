import { formatMoney } from "../../../rules/money";
import { formatMiles } from "../../../rules/vehicle";
import { upfrontLine } from "../../utils/standingWords";
import AppText from "../AppText";
import Card from "../Card";
import LockedDriverPrice from "../catalog/LockedDriverPrice";
import DashedRule from "../DashedRule";
import ValueRow from "../ValueRow";

/** What the contract fixed. */
export default function Plan({ subscription }) {
  const { vehicle, monthlyCents } = subscription;
  return (
    <Card>
      <AppText variant="eyebrow" level={2}>
        Your plan
      </AppText>
      <ValueRow label="Allowance" value={`${formatMiles(subscription.mileageAllowance)} a month`} />
      <ValueRow label="VIN" value={vehicle.vin} />
      <ValueRow {...upfrontLine(subscription)} />
      <DashedRule />
      <ValueRow total label="Monthly" value={formatMoney(monthlyCents)} />
      <LockedDriverPrice subscription={subscription} />
    </Card>
  );
}
