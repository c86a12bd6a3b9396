import { Text } from "@mantine/core";
import { formatDay } from "../../../rules/days.js";
import { formatMoney } from "../../../rules/money.js";
import AuditTrail from "../components/AuditTrail.jsx";
import Card from "../components/Card.jsx";
import Columns from "../components/Columns.jsx";
import ContactLinks from "../components/customer/ContactLinks.jsx";
import LicenseDecision from "../components/customer/LicenseDecision.jsx";
import Facts from "../components/Facts.jsx";
import Notice from "../components/Notice.jsx";
import Page from "../components/Page.jsx";
import Pill from "../components/Pill.jsx";
import PrivatePhoto from "../components/PrivatePhoto.jsx";
import RecordPage from "../components/RecordPage.jsx";
import { formatMoment, nameOf } from "../utils/format.js";

function Review({ scan }) {
  const side = (
    <>
      <Card title="As confirmed">
        <Facts
          facts={{
            Name: scan.fullName,
            Number: scan.licenseNumber,
            State: scan.issuingState,
            Born: formatDay(scan.dob),
            Expires: formatDay(scan.expiry),
            Sent: formatMoment(scan.createdAt),
            "Monthly limit": scan.limitCents && formatMoney(scan.limitCents),
            Reason: scan.decision === "declined" && scan.reason,
          }}
        />
        {!scan.superseded && <LicenseDecision scan={scan} />}
      </Card>
      <AuditTrail subjectType="user" subjectId={scan.userId} />
    </>
  );
  const cause = scan.decision === "pending" && `Why it is pending: ${scan.reviewCause}`;
  return (
    <Page
      kind="License"
      title={nameOf(scan.customer)}
      status={<Pill status={scan.decision} />}
      note={scan.customer.email}
      actions={<ContactLinks userId={scan.userId} />}
    >
      <Notice tone="waiting">
        {scan.superseded ? "This customer has sent a newer scan. Find it on their page." : cause}
      </Notice>
      <Notice>{!scan.superseded && scan.obstacle}</Notice>
      <Columns side={side}>
        <Card
          title="Photos"
          action={
            <Text size="sm" c="dimmed">
              Each look is recorded.
            </Text>
          }
        >
          <PrivatePhoto imageRef={scan.frontImageRef} alt="Front of the license" height={290} />
          <PrivatePhoto imageRef={scan.backImageRef} alt="Back of the license" height={290} />
        </Card>
      </Columns>
    </Page>
  );
}

export default function LicensePage() {
  return (
    <RecordPage path="/staff/license-scans" kind="License">
      {(scan) => <Review scan={scan} />}
    </RecordPage>
  );
}
