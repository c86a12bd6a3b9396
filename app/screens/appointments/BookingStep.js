import { useState } from "react";
import BookAction from "../../components/appointments/BookAction";
import LotPicker from "../../components/appointments/LotPicker";
import SlotPicker from "../../components/appointments/SlotPicker";
import AppText from "../../components/AppText";
import FormField from "../../components/FormField";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import SegmentedTabs from "../../components/SegmentedTabs";
import { useBooking } from "../../hooks/appointments/appointments";
import { useMarkets } from "../../hooks/catalog/markets";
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
  const market = useMarkets().data?.find(({ id }) => id === subscription.vehicle.marketId);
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
        <LotPicker withMap booking={booking} />
      ) : (
        <Section small title="Where">
          {market && <AppText>We deliver in and around {market.name}.</AppText>}
          <FormField
            control={booking.control}
            name="street"
            label="Street address"
            hint="Be there with your driver's license."
          />
          <FormField control={booking.control} name="city" label="City" />
          <FormField
            control={booking.control}
            name="zip"
            label="ZIP code"
            onSubmitEditing={booking.slot && booking.submit}
          />
        </Section>
      )}
    </Screen>
  );
}
