import { formatMoney } from "../../../../rules/money.js";
import Card from "../Card.jsx";
import DriverPrice from "../DriverPrice.jsx";
import Facts from "../Facts.jsx";
import TextLink from "../TextLink.jsx";

/** What a linked driver pays for a car today, and why. */
export default function CarOffer({ car }) {
  const { driverMonthlyCents, promotionId, promotionName, promotionMonthlyCents } = car;
  const facts = {
    Standard: formatMoney(car.monthlyCents),
    "Its own driver price": driverMonthlyCents ? formatMoney(driverMonthlyCents) : "None",
    Promotion: promotionId && (
      <TextLink to={`/promotions/${promotionId}`}>{promotionName}</TextLink>
    ),
  };
  return (
    <Card
      title="Drivers pay"
      action={<DriverPrice cents={promotionMonthlyCents ?? driverMonthlyCents} />}
    >
      <Facts facts={facts} />
    </Card>
  );
}
