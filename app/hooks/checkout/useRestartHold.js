import { formatMoney } from "../../../rules/money";
import { HOLD_MINUTES } from "../../../rules/subscription-states";
import { useDialog } from "../../context/DialogContext";
import { replaceWith } from "../../navigation/navigate";
import useAction from "../useAction";
import useHoldCar from "./useHoldCar";

/** `run(subscription)` asks, then swaps an unpaid hold for one at its `restartMonthlyCents`. */
export default function useRestartHold(navigate = replaceWith) {
  const dialog = useDialog();
  const hold = useHoldCar(navigate);

  async function restart({ vehicleId, upfrontCents, restartMonthlyCents: monthlyCents, signedAt }) {
    const agreed =
      !signedAt ||
      (await dialog.confirm({
        icon: "create-outline",
        title: `Sign again at ${formatMoney(monthlyCents)} a month?`,
        message: `A new price needs a new signature. You keep the car, with a fresh ${HOLD_MINUTES} minutes.`,
        confirmLabel: "Restart and sign",
        cancelLabel: "Not now",
      }));
    if (agreed) await hold.run({ vehicleId, upfrontCents, monthlyCents, replace: true });
  }

  return useAction(restart);
}
