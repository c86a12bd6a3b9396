import { Checkbox } from "@mantine/core";
import { fleetFieldError } from "../../../../rules/fleet.js";
import { isFarReading } from "../../../../rules/odometer.js";
import { formatMiles } from "../../../../rules/vehicle.js";
import NumberField from "../NumberField.jsx";

const isFar = (subscription, reading) =>
  !fleetFieldError("mileage", reading) && isFarReading(subscription, reading);

/** For a form with `odometer`, and `checkedReading`: the far reading that the agent stands by. */
export const odometerRules = (subscription) => ({
  odometer: (reading) => fleetFieldError("mileage", reading),
  checkedReading: (checked, { odometer }) =>
    isFar(subscription, odometer) && checked !== odometer ? "Check the reading first." : null,
});

export default function OdometerField({ form, subscription, ...props }) {
  const { odometer, checkedReading } = form.values;
  const gap = odometer - subscription.odometer;
  const isAsked = form.errors.checkedReading || checkedReading !== null;
  return (
    <>
      <NumberField
        form={form}
        name="odometer"
        kind="odometer"
        label="Odometer"
        description={`Last read at ${formatMiles(subscription.odometer)}.`}
        {...props}
      />
      {isAsked && isFar(subscription, odometer) && (
        <Checkbox
          label={`${formatMiles(odometer)} is right, though ${formatMiles(Math.abs(gap))} ${gap > 0 ? "above" : "below"} the last reading`}
          checked={checkedReading === odometer}
          error={form.errors.checkedReading}
          onChange={({ target }) =>
            form.setFieldValue("checkedReading", target.checked && odometer)
          }
        />
      )}
    </>
  );
}
