import { Text } from "@mantine/core";
import { driverPriceMessage } from "../../../../rules/fleet.js";
import { formatMoney } from "../../../../rules/money.js";
import Card from "../Card.jsx";
import DriverPrice from "../DriverPrice.jsx";
import Facts from "../Facts.jsx";
import Notice from "../Notice.jsx";
import OfferEditor from "./OfferEditor.jsx";

function Effect({
  car,
  preview: {
    skipped,
    sample: [changed],
  },
}) {
  if (skipped) return <Notice>{driverPriceMessage(car.monthlyCents)}</Notice>;
  if (!changed) return <Text c="dimmed">That is what drivers pay now.</Text>;
  const facts = {
    Standard: formatMoney(changed.monthlyCents),
    "Drivers would pay": formatMoney(changed.newDriverMonthlyCents ?? changed.monthlyCents),
  };
  return (
    <div className="inset">
      <Facts facts={facts} />
    </div>
  );
}

export default function CarOffer({ car }) {
  return (
    <Card title="Driver offer" action={<DriverPrice cents={car.driverMonthlyCents} />}>
      <OfferEditor filter={{ vehicleId: car.id }}>
        {(preview) => <Effect car={car} preview={preview} />}
      </OfferEditor>
    </Card>
  );
}
