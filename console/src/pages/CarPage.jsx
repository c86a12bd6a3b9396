import { Button } from "@mantine/core";
import { vehicleName } from "../../../rules/vehicle.js";
import { patch } from "../api/client.js";
import AuditTrail from "../components/AuditTrail.jsx";
import Columns from "../components/Columns.jsx";
import CarOffer from "../components/drivers/CarOffer.jsx";
import CarForm from "../components/fleet/CarForm.jsx";
import Notice from "../components/Notice.jsx";
import Page from "../components/Page.jsx";
import Pill from "../components/Pill.jsx";
import RecordPage from "../components/RecordPage.jsx";
import SubscriptionsOf from "../components/subscription/SubscriptionsOf.jsx";
import useAction from "../hooks/useAction.js";

const RETIRE = {
  status: "retired",
  label: "Retire",
  variant: "default",
  done: "The car has left the fleet. A search still finds it.",
};

// The status of a held or subscribed car follows its subscription.
const STATUS_MOVES = {
  available: [
    RETIRE,
    { status: "in_service", label: "Send to service", done: "The car is no longer listed." },
  ],
  in_service: [
    RETIRE,
    { status: "available", label: "Make available", done: "The car is listed again." },
  ],
  retired: [{ status: "in_service", label: "Restore", done: "The car is in service." }],
};

function Car({ car }) {
  const change = useAction(
    async ({ status, done }) => {
      await patch(`/staff/vehicles/${car.id}`, { status, seen: { status: car.status } });
      return done;
    },
    { done: (message) => message },
  );
  const actions = STATUS_MOVES[car.status]?.map((move) => (
    <Button
      key={move.status}
      variant={move.variant ?? "dark"}
      loading={change.isPending}
      onClick={() => change.mutate(move)}
    >
      {move.label}
    </Button>
  ));
  const side = (
    <>
      <CarOffer car={car} />
      <AuditTrail subjectType="vehicle" subjectId={car.id} />
    </>
  );
  return (
    <Page
      kind="Car"
      title={vehicleName(car)}
      status={<Pill status={car.status} />}
      actions={actions}
    >
      <Notice>{change.error?.message}</Notice>
      <Columns side={side}>
        <CarForm car={car} />
        <SubscriptionsOf vehicleId={car.id} />
      </Columns>
    </Page>
  );
}

export default function CarPage() {
  return (
    <RecordPage path="/staff/vehicles" kind="Car">
      {(car) => <Car car={car} />}
    </RecordPage>
  );
}
