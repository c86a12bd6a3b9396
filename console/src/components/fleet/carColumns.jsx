import { formatMoney } from "../../../../rules/money.js";
import { formatMiles } from "../../../../rules/vehicle.js";
import CarCell from "../CarCell.jsx";
import DriverPrice from "../DriverPrice.jsx";
import TwoLines from "../TwoLines.jsx";

export const carColumns = (markets) => ({
  Car: (vehicle, to) => <CarCell vehicle={vehicle} to={to} />,
  Lot: ({ lotName, marketId }) => <TwoLines under={markets.nameOf(marketId)}>{lotName}</TwoLines>,
  Mileage: ({ mileage }) => formatMiles(mileage),
  Monthly: ({ monthlyCents, upfrontCents }) => (
    <TwoLines under={`${formatMoney(upfrontCents)} upfront`}>{formatMoney(monthlyCents)}</TwoLines>
  ),
  "Driver price": ({ driverMonthlyCents, promotionMonthlyCents, promotionName }) => (
    <TwoLines under={promotionName}>
      <DriverPrice cents={promotionMonthlyCents ?? driverMonthlyCents} />
    </TwoLines>
  ),
});
