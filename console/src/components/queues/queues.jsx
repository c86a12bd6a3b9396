import { Button, CopyButton, Group, Text } from "@mantine/core";
import { formatDay } from "../../../../rules/days.js";
import { formatExactMoney } from "../../../../rules/money.js";
import { roughness } from "../../../../rules/roadside.js";
import { vehicleName } from "../../../../rules/vehicle.js";
import { FLAG_CAUSES } from "../../constants/statuses.js";
import { formatMoment, formatPosition, formatSlot, fromNow, todayIn } from "../../utils/format.js";
import CarCell from "../CarCell.jsx";
import CustomerCell from "../CustomerCell.jsx";
import Icon from "../Icon.jsx";
import Pill from "../Pill.jsx";
import TwoLines from "../TwoLines.jsx";
import { closeMaintenance, closeRoadside, closeUnknownPayment } from "./closeDialogs.jsx";

const Customer = ({ customer }, to) => <CustomerCell customer={customer} to={to} />;
const Car = ({ vehicle }) => <CarCell vehicle={vehicle} />;
const since = (instant) => <TwoLines under={formatMoment(instant)}>{fromNow(instant)}</TwoLines>;
const toSubscription = ({ subscriptionId, id }) => `/subscriptions/${subscriptionId ?? id}`;

const When = ({ slotStart, timeZone, lotName, address }) => (
  <TwoLines under={lotName ? `At ${lotName}` : `Deliver to ${address}`}>
    {formatSlot(slotStart, timeZone)}
  </TwoLines>
);

const Position = ({ text }) => (
  <CopyButton value={text}>
    {({ copied, copy }) => (
      <Button
        variant="default"
        title="Copy"
        rightSection={<Icon name={copied ? "checkmark" : "copy-outline"} size={16} />}
        onClick={copy}
      >
        {text}
      </Button>
    )}
  </CopyButton>
);

function returnStatus({ returnDate, timeZone }) {
  const today = todayIn(timeZone);
  if (returnDate === today) return "today";
  return returnDate < today ? "overdue" : "returning";
}

const closeButton = (ask, item) => (
  <Button variant="light" onClick={() => ask(item)}>
    Close
  </Button>
);

export const THREAD_COLUMNS = {
  Customer,
  "Last message": ({ excerpt }) => (
    <Text className="excerpt" lineClamp={2}>
      {excerpt || "Photo"}
    </Text>
  ),
};

/** In order of urgency: the console opens on the first that is not empty. */
export const QUEUES = {
  roadside: {
    label: "Roadside",
    icon: "warning",
    hint: "Calls for help appear here, with the driver's position if they share it.",
    rowLink: toSubscription,
    columns: {
      Customer: ({ customer }, to) => (
        <CustomerCell customer={customer} to={to} under={customer.phone || customer.email} />
      ),
      Problem: ({ note, vehicle }) => (
        <TwoLines under={[vehicle.color, vehicleName(vehicle)].join(" ").trim()}>
          <span className="as-typed">{note || "No note"}</span>
        </TwoLines>
      ),
      Position: (request) =>
        request.lat === null ? (
          "Not shared"
        ) : (
          <TwoLines under={roughness(request.accuracyMeters)}>
            <Position text={formatPosition(request)} />
          </TwoLines>
        ),
      Asked: ({ createdAt }) => since(createdAt),
      Action: (request) => closeButton(closeRoadside, request),
    },
  },
  chats: {
    label: "Chats",
    icon: "chatbubbles",
    hint: "Every message has had an answer.",
    rowLink: ({ customer }) => `/chats/${customer.id}`,
    columns: { ...THREAD_COLUMNS, Waiting: ({ waitingSince }) => since(waitingSince) },
  },
  licenses: {
    label: "Licenses",
    icon: "id-card",
    hint: "Licenses that could not be approved automatically appear here.",
    rowLink: ({ id }) => `/licenses/${id}`,
    columns: {
      Customer,
      "Why it is pending": ({ reviewCause }) => reviewCause,
      State: ({ issuingState }) => issuingState,
      Sent: ({ createdAt }) => since(createdAt),
    },
  },
  handovers: {
    label: "Handovers",
    icon: "key",
    hint: "Pickups and deliveries appear here once a customer books a time.",
    rowLink: toSubscription,
    columns: {
      Customer,
      Car,
      When,
      Status: ({ readyAt }) => <Pill status={readyAt ? "ready" : "scheduled"} />,
    },
  },
  returns: {
    label: "Returns",
    icon: "return-down-back",
    hint: "Cars appear here once their driver gives notice.",
    rowLink: toSubscription,
    columns: {
      Customer,
      Car,
      "Return date": ({ returnDate }) => formatDay(returnDate),
      Booked: (booking) => (booking.slotStart ? When(booking) : "Not yet"),
      Status: (subscription) => <Pill status={returnStatus(subscription)} />,
    },
  },
  maintenance: {
    label: "Maintenance",
    icon: "construct",
    hint: "Service visits appear here once a subscriber books one.",
    rowLink: toSubscription,
    columns: { Customer, Car, When, Action: (visit) => closeButton(closeMaintenance, visit) },
  },
  flagged: {
    label: "Flagged",
    icon: "flag",
    hint: "Subscriptions with an overdue car, or with money unpaid or unsettled, appear here.",
    rowLink: toSubscription,
    columns: {
      Customer,
      Car,
      Why: ({ flags }) =>
        flags.map((flag) => (
          <Group key={flag} gap="xs" wrap="nowrap">
            <Pill status={flag} />
            <Text size="sm">{FLAG_CAUSES[flag]}</Text>
          </Group>
        )),
    },
  },
  unknown: {
    label: "Unknown payments",
    icon: "card",
    hint: "Payments that the provider has and we do not appear here, as after a restore.",
    columns: {
      Payment: ({ amountCents, providerRef, key }) => (
        <TwoLines under={providerRef ?? key}>
          {amountCents === null ? "Amount not known" : formatExactMoney(amountCents)}
        </TwoLines>
      ),
      Customer: ({ customer }) =>
        customer ? Customer({ customer }, `/customers/${customer.id}`) : "Not in our records",
      Status: ({ providerStatus }) => <Pill status={providerStatus ?? "checking"} />,
      Found: ({ createdAt }) => since(createdAt),
      Action: (payment) => closeButton(closeUnknownPayment, payment),
    },
  },
};
