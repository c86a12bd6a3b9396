import { formatMoney } from "../../../rules/money";
import { formatMiles } from "../../../rules/vehicle";
import AppText from "../AppText";
import Card from "../Card";
import DriverBadge from "../cars/DriverBadge";
import DashedRule from "../DashedRule";
import ValueRow from "../ValueRow";

/** What the contract fixed. */
export default function Plan({ subscription }) {
  const { vehicle, monthlyCents, standardMonthlyCents, priceBasis } = subscription;
  return (
    <Card>
      <AppText variant="eyebrow" level={2}>
        Your plan
      </AppText>
      <ValueRow label="Allowance" value={`${formatMiles(subscription.mileageAllowance)} a month`} />
      <ValueRow label="VIN" value={vehicle.vin} />
      <DashedRule />
      <ValueRow total label="Monthly" value={formatMoney(monthlyCents)} />
      {priceBasis === "driver" && (
        <>
          <DriverBadge label="Driver price locked" />
          <AppText variant="support">
            {`Your driver price is locked and saves ${formatMoney(standardMonthlyCents - monthlyCents)} a month on the standard ${formatMoney(standardMonthlyCents)}, even if your driver link ends.`}
          </AppText>
        </>
      )}
    </Card>
  );
}
