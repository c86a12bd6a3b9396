import { formatExactMoney } from "../../../../rules/money.js";
import { post } from "../../api/client.js";
import { describePurpose, nameOf } from "../../utils/format.js";
import askFirst from "../askFirst.jsx";
import ReasonField, { reasonRule } from "../ReasonField.jsx";
import RowButton from "../RowButton.jsx";

function GiveUpButton({ record, verb, path, explain, done }) {
  const amount = formatExactMoney(record.amountCents);
  const name = nameOf(record.customer);
  const ask = () =>
    askFirst({
      title: `${verb} ${amount}?`,
      explanation: `${name}: ${describePurpose(record)}. ${explain} This cannot be undone.`,
      values: { reason: "" },
      validate: { reason: reasonRule },
      fields: (form) => <ReasonField form={form} data-autofocus />,
      label: `${verb} ${amount}`,
      variant: "danger",
      submit: (values) => post(path, values),
      done,
    });
  return <RowButton label={verb} of={`${name}'s ${amount}`} variant="default" onClick={ask} />;
}

const REFUND_NEWS = {
  refunded: "The payment is refunded.",
  refund_failed: "The provider could not refund it.",
};

export const RefundButton = ({ payment }) =>
  ["succeeded", "refund_failed"].includes(payment.stage) &&
  payment.amountCents > 0 && (
    <GiveUpButton
      record={payment}
      verb="Refund"
      path={`/staff/payments/${payment.id}/refund`}
      explain="The whole payment goes back, and is not owed again. The subscription does not change."
      done={({ stage }) => REFUND_NEWS[stage] ?? "The refund is asked for, and not yet confirmed."}
    />
  );

export const WaiveButton = ({ bill }) => (
  <GiveUpButton
    record={bill}
    verb="Waive"
    path={`/staff/bills/${bill.id}/waive`}
    explain="The bill is no longer owed, and any payment on its way for it goes back."
    done="The bill is waived."
  />
);
