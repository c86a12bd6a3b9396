import { useState } from "react";
import BookAction from "../../components/appointments/BookAction";
import LotPicker from "../../components/appointments/LotPicker";
import SlotPicker from "../../components/appointments/SlotPicker";
import FormField from "../../components/FormField";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";
import SegmentedTabs from "../../components/SegmentedTabs";
import { useBooking } from "../../hooks/appointments/appointments";
import { useSettings } from "../../hooks/settings";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import { APPOINTMENT_KINDS, handoverOf } from "../../utils/appointments";

const WAYS = ["pickup", "delivery"].map((value) => {
  const { title, icon } = APPOINTMENT_KINDS[value];
  return { value, label: title, icon };
});

/** With `onGiveUp`, Back calls that and stays on the screen. */
export default function BookingStep({ title, subscription, onBooked, onGiveUp }) {
  const earlier = handoverOf(subscription);
  const [kind, setKind] = useState(earlier?.kind ?? "pickup");
  const booking = useBooking({ subscription, kind, earlier, onBooked });
  const tileUrl = useSettings()?.mapTileUrl;
  const mayLeave = useLeaveGuard(booking.form.formState.isDirty, {
    title: "Leave without booking?",
    message: "The address you typed will be lost.",
  });
  const giveUp = async () => (await mayLeave()) && onGiveUp();
  return (
    <Screen
      header={<PageHeader title={title} onBack={onGiveUp && giveUp} />}
      footer={<BookAction kind={kind} booking={booking} />}
    >
      <SegmentedTabs label="How you get the car" options={WAYS} value={kind} onChange={setKind} />
      <SlotPicker booking={booking} />
      {kind === "pickup" ? (
        <LotPicker withMap tileUrl={tileUrl} booking={booking} />
      ) : (
        <FormField
          control={booking.control}
          name="address"
          label="Delivery address"
          icon="home-outline"
          autoComplete="street-address"
          hint="Street, number and city. Be there with your driver's license."
          onSubmitEditing={booking.slot && booking.submit}
        />
      )}
    </Screen>
  );
}
