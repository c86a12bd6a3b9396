import Button from "../../components/Button";
import { useCancelHold } from "../../hooks/checkout/holds";

export default function CancelHold({ subscription }) {
  const cancel = useCancelHold(subscription);
  return <Button variant="link" label="Cancel this hold" busy={cancel.busy} onPress={cancel.run} />;
}
