import { api } from "../../api";
import { goTo } from "../../navigation/navigate";
import { currentUser } from "../../stores/user";
import useWithAccount from "../account/useWithAccount";
import useAction from "../useAction";

export default function useStartCar() {
  const hold = useAction(
    ({ id, upfrontCents, shownMonthlyCents }) =>
      api.startSubscription({ vehicleId: id, upfrontCents, monthlyCents: shownMonthlyCents }),
    { onSuccess: ({ id }) => goTo("Checkout", { subscriptionId: id }) },
  );
  const start = useWithAccount(
    (vehicle) =>
      currentUser()?.approvalStatus === "approved"
        ? hold.run(vehicle)
        : goTo("Approval", { vehicleId: vehicle.id }),
    "start",
  );
  return { start, starting: hold.busy };
}
