import { Box, Group, SimpleGrid } from "@mantine/core";
import { formatDay } from "../../../../rules/days.js";
import { formatMoney } from "../../../../rules/money.js";
import { HOLD_STATES } from "../../../../rules/subscription-states.js";
import { formatMiles } from "../../../../rules/vehicle.js";
import { formatMoment, formatSlot, sentence } from "../../utils/format.js";
import CarCell from "../CarCell.jsx";
import Card from "../Card.jsx";
import ContactLinks from "../customer/ContactLinks.jsx";
import CustomerCell from "../CustomerCell.jsx";
import DriverPrice from "../DriverPrice.jsx";
import Facts from "../Facts.jsx";

const dayIfAny = (day) => day && formatDay(day);

function moneyFacts({ priceBasis, monthlyCents, nextChargeDate, nextChargeCents, ...rest }) {
  return {
    "Upfront fee": formatMoney(rest.upfrontCents),
    ...(priceBasis === "driver"
      ? {
          "Driver price, locked": <DriverPrice cents={monthlyCents} />,
          "Standard price": formatMoney(rest.standardMonthlyCents),
        }
      : { Monthly: formatMoney(monthlyCents) }),
    "Next charge":
      nextChargeDate && `${formatMoney(nextChargeCents)} on ${formatDay(nextChargeDate)}`,
  };
}

function timeFacts({ state, appointments, timeZone, ...rest }) {
  const booked = appointments.map(({ kind, slotStart, lotName, address }) => [
    sentence(kind),
    `${formatSlot(slotStart, timeZone)}\n${lotName ?? address}`,
  ]);
  return {
    "Hold ends": HOLD_STATES.includes(state) && formatMoment(rest.holdExpiresAt),
    Started: dayIfAny(rest.startDate),
    "Return date": !rest.endReason && dayIfAny(rest.returnDate),
    [rest.endReason ? "Ended on" : "Returned on"]: dayIfAny(rest.returnedOn),
    ...Object.fromEntries(booked),
    Odometer: formatMiles(rest.odometer),
  };
}

export default function Overview({ subscription }) {
  const { customer, vehicle, vehicleId } = subscription;
  const contact = [customer.email, customer.phone].filter(Boolean).join("\n");
  return (
    <Card>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <CarCell vehicle={vehicle} to={`/cars/${vehicleId}`} />
        <Group justify="space-between" gap="xs">
          <Box flex="1 1 12rem">
            <CustomerCell customer={customer} to={`/customers/${customer.id}`} under={contact} />
          </Box>
          <ContactLinks userId={customer.id} only={["chats"]} />
        </Group>
        {[moneyFacts, timeFacts].map((factsOf, index) => (
          <div key={index} className="inset">
            <Facts facts={factsOf(subscription)} />
          </div>
        ))}
      </SimpleGrid>
    </Card>
  );
}
