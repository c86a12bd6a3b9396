import { useState } from "react";
import { formatDay } from "../../../rules/days";
import { formatExactMoney, totalOf } from "../../../rules/money";
import { NOTICE_CANCEL_HOURS, NOTICE_DAYS } from "../../../rules/notice";
import { vehicleName } from "../../../rules/vehicle";
import Calendar from "../../components/handover/Calendar";
import RemainingBills from "../../components/handover/RemainingBills";
import LastUpdated from "../../components/LastUpdated";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import TotalAction from "../../components/TotalAction";
import { useDialog } from "../../context/DialogContext";
import { useNotice, useReturnQuote } from "../../hooks/handover/notice";
import { useOnline } from "../../stores/connection";
import { formatWeekday } from "../../utils/times";

export default function GiveNotice({ header, query }) {
  const subscription = query.data;
  const { earliestReturnDate: earliest, latestReturnDate: latest, vehicle } = subscription;
  const dialog = useDialog();
  const online = useOnline();
  const [picked, setPicked] = useState(earliest);
  const returnDate = picked < earliest ? earliest : picked;
  const quote = useReturnQuote(subscription, returnDate);
  const { give } = useNotice(subscription);
  const total = quote.data && formatExactMoney(totalOf(quote.data));

  const confirmed = () =>
    dialog.confirm({
      icon: "arrow-undo-outline",
      title: `Return on ${formatDay(returnDate)}?`,
      message: `${total} is still to be billed for the ${vehicleName(vehicle)}. You can cancel the notice until ${NOTICE_CANCEL_HOURS} hours before that day starts.`,
      confirmLabel: "Confirm return",
      cancelLabel: "Keep the car",
    });

  // Offline there is nothing to confirm: the action refuses with its message.
  async function handleGive() {
    if (!online || (await confirmed())) await give.run(returnDate);
  }

  return (
    <Screen
      header={header}
      footer={
        <TotalAction
          caption={`Return ${formatWeekday(returnDate)}`}
          total={total ?? "–"}
          label="Give notice"
          disabled={online && !total}
          busy={give.busy}
          onPress={handleGive}
        />
      }
    >
      <LastUpdated query={query} />
      <Notice
        tone="planned"
        icon="calendar-outline"
        title={`Earliest return: ${formatDay(earliest)}`}
        message={`We need ${NOTICE_DAYS} days' notice. You pay only for the days up to your return.`}
      />
      <Calendar
        label="Return date"
        value={returnDate}
        earliest={earliest}
        latest={latest}
        onChange={setPicked}
      />
      {online && <RemainingBills quote={quote} />}
    </Screen>
  );
}
