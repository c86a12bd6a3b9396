import { formatMoney } from "../../../rules/money";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import { useRestartHold } from "../../hooks/checkout/holds";

/** Shown when this car has become cheaper since it was held, as after linking a driver account. */
export default function RestartOffer({ subscription, navigate }) {
  const restart = useRestartHold(navigate);
  const { monthlyCents, restartMonthlyCents } = subscription;
  if (!restartMonthlyCents) return null;
  return (
    <Notice
      tone="live"
      icon="pricetag"
      title={`You can pay ${formatMoney(monthlyCents - restartMonthlyCents)} less a month`}
      message={`This hold keeps its ${formatMoney(monthlyCents)}. Restart it to sign at today's price. You keep the car.`}
    >
      <Button
        small
        variant="dark"
        label={`Restart at ${formatMoney(restartMonthlyCents)}/mo`}
        busy={restart.busy}
        onPress={() => restart.run(subscription)}
      />
    </Notice>
  );
}
