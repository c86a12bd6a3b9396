import { useState } from "react";
import { api } from "../../api";
import { useDialog } from "../../context/DialogContext";
import { joinAddress, splitAddress } from "../../utils/appointments";
import { useLots } from "../catalog/markets";
import { refreshSubscriptions } from "../subscriptions/subscriptions";
import useAction from "../useAction";
import useServerForm from "../useServerForm";
import { useServerQuery } from "../useServerQuery";

async function fetchSlots(query, cursor) {
  const { items, nextCursor } = await api.listSlots({ ...query, cursor, limit: 100 });
  return nextCursor ? [...items, ...(await fetchSlots(query, nextCursor))] : items;
}

/** The wanted slot, or else that day's first, or else the soonest. */
function closestSlot(slots, { day, time } = {}) {
  const onDay = slots.filter((slot) => slot.day === day);
  return onDay.find((slot) => slot.time === time) ?? onDay[0] ?? slots[0];
}

/** Choosing a place and a time for one `kind` of appointment, starting from an `earlier` one. */
export function useBooking({ subscription, kind, earlier, onBooked }) {
  const { id: subscriptionId, vehicle, returnDate } = subscription;
  const delivered = kind === "delivery";
  const [chosenLotId, chooseLot] = useState(earlier?.lotId ?? vehicle.lotId);
  const [wanted, setWanted] = useState(null);

  const lots = useLots({ marketId: vehicle.marketId });
  // The lot that the car was signed for at may have been retired since.
  const lot = lots.data?.find(({ id }) => id === chosenLotId) ?? lots.data?.[0];
  const lotId = delivered ? null : (lot?.id ?? chosenLotId);
  const slots = useServerQuery({
    key: ["slots", subscriptionId, kind, lotId, returnDate],
    queryFn: () => fetchSlots({ subscriptionId, kind, lotId }),
    gcTime: 0,
  });
  const slot =
    slots.data &&
    closestSlot(
      slots.data,
      wanted ?? slots.data.find(({ slotStart }) => slotStart === earlier?.slotStart),
    );

  const form = useServerForm({
    defaultValues: splitAddress(earlier?.kind === "delivery" ? earlier.address : ""),
    offlineMessage: "Booking needs a connection. Reconnect and try again.",
    send: (address) =>
      api.bookAppointment({
        subscriptionId,
        kind,
        lotId,
        slotStart: slot.slotStart,
        address: delivered ? joinAddress(address) : null,
      }),
    async onSuccess() {
      await refreshSubscriptions();
      onBooked();
    },
    onError() {
      slots.refetch();
      // With no answer, the booking may have been made all the same.
      refreshSubscriptions();
    },
  });

  function chooseSlot(choice) {
    form.clearError();
    setWanted({ ...slot, ...choice });
  }

  return { ...form, lots, lotId, chooseLot, slots, slot, chooseSlot };
}

export function useCancelAppointment() {
  const dialog = useDialog();
  const { run, busy } = useAction((id) => api.cancelAppointment(id), {
    onSuccess: refreshSubscriptions,
  });

  async function cancel({ id }) {
    const sure = await dialog.confirm({
      icon: "calendar-outline",
      title: "Cancel this appointment?",
      confirmLabel: "Cancel it",
      cancelLabel: "Keep it",
    });
    if (sure) await run(id);
  }

  return { cancel, busy };
}
