import { Button, Group, Textarea } from "@mantine/core";
import { isNotEmpty } from "@mantine/form";
import { fleetFieldError } from "../../../../rules/fleet.js";
import { post } from "../../api/client.js";
import askFirst from "../askFirst.jsx";
import NumberField from "../NumberField.jsx";

export default function LicenseDecision({ scan }) {
  const decide = (body) => post(`/staff/license-scans/${scan.id}/decision`, body);
  const shown = { decision: scan.decision, limitCents: scan.limitCents, reason: scan.reason };
  const isApproved = scan.decision === "approved";

  const approve = () =>
    askFirst({
      title: isApproved ? "Change the limit" : "Approve this license?",
      explanation: `${scan.fullName} is told at once, and can start any car within the limit.`,
      seen: shown,
      values: { limitCents: scan.defaultLimitCents },
      validate: { limitCents: (cents) => fleetFieldError("monthlyCents", cents) },
      fields: (form) => (
        <NumberField
          form={form}
          name="limitCents"
          kind="money"
          label="Monthly limit"
          data-autofocus
        />
      ),
      label: isApproved ? "Save limit" : "Approve license",
      // A limit that the agent chose sends this customer's later scans to an agent too.
      submit: ({ limitCents }, seen) =>
        decide({
          decision: "approved",
          ...(limitCents !== (seen.limitCents ?? scan.defaultLimitCents) && { limitCents }),
          seen,
        }),
      done: "The license is approved.",
    });

  const decline = () =>
    askFirst({
      title: "Decline this license?",
      seen: shown,
      values: { reason: "" },
      validate: { reason: isNotEmpty("Say why, so that the customer can put it right.") },
      fields: (form) => (
        <Textarea
          label="Reason"
          description="The customer reads this, and may scan again."
          rows={3}
          data-autofocus
          {...form.getInputProps("reason")}
        />
      ),
      label: "Decline license",
      variant: "danger",
      submit: ({ reason }, seen) => decide({ decision: "declined", reason, seen }),
      done: "The license is declined.",
    });

  return (
    <Group gap="xs" grow preventGrowOverflow={false}>
      {scan.decision !== "declined" && (
        <Button variant="caution" onClick={decline}>
          Decline
        </Button>
      )}
      {!scan.obstacle && (
        <Button onClick={approve}>{isApproved ? "Change limit" : "Approve"}</Button>
      )}
    </Group>
  );
}
