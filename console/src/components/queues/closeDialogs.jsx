import { Radio, Stack } from "@mantine/core";
import { vehicleName } from "../../../../rules/vehicle.js";
import { post } from "../../api/client.js";
import { nameOf } from "../../utils/format.js";
import askFirst from "../askFirst.jsx";
import ReasonField, { reasonRule } from "../ReasonField.jsx";

export const closeMaintenance = ({ id, vehicle }) =>
  askFirst({
    title: "Close this appointment?",
    explanation: `The ${vehicleName(vehicle)} leaves the queue, and the booking leaves the customer's app.`,
    values: { status: "done" },
    fields: (form) => (
      <Radio.Group label="What happened" {...form.getInputProps("status")}>
        <Stack gap="xl" mt="md">
          <Radio value="done" label="The work was done" />
          <Radio value="cancelled" label="It did not take place" />
        </Stack>
      </Radio.Group>
    ),
    label: "Close appointment",
    submit: (values) => post(`/staff/maintenance/${id}/close`, values),
    done: "The appointment is closed.",
  });

export const closeRoadside = ({ id, customer }) =>
  askFirst({
    title: "Close this request?",
    explanation: `Close it once ${nameOf(customer)} has had help. It cannot be reopened.`,
    label: "Close request",
    submit: () => post(`/staff/roadside/${id}/close`),
    done: "The request is closed.",
  });

export const closeUnknownPayment = ({ id }) =>
  askFirst({
    title: "Close this payment?",
    explanation:
      "Closing moves no money. If it should go back, refund it at the provider, and it leaves the queue by itself.",
    values: { reason: "" },
    validate: { reason: reasonRule },
    fields: (form) => <ReasonField form={form} description="Only staff see this." />,
    label: "Close payment",
    submit: (values) => post(`/staff/unknown-payments/${id}/close`, values),
    done: "The payment is closed.",
  });
