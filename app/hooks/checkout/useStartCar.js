import { goTo } from "../../navigation/navigate";
import { currentUser } from "../../stores/user";
import useWithAccount from "../account/useWithAccount";
import useHoldCar from "./useHoldCar";

/** A car page's Start: sign in, then get approved, then hold the car. */
export default function useStartCar() {
  const hold = useHoldCar(goTo);
  const start = useWithAccount(({ id: vehicleId, upfrontCents, shownMonthlyCents }) => {
    const user = currentUser();
    return user && user.approvalStatus !== "approved"
      ? goTo("Approval", { vehicleId })
      : hold.run({ vehicleId, upfrontCents, monthlyCents: shownMonthlyCents });
  }, "start");
  return { start, starting: hold.busy };
}
