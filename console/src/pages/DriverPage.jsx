import { Button, Text } from "@mantine/core";
import { isLive, linkEventText } from "../../../rules/driver-link.js";
import { post } from "../api/client.js";
import askFirst from "../components/askFirst.jsx";
import AuditTrail from "../components/AuditTrail.jsx";
import Card from "../components/Card.jsx";
import Columns from "../components/Columns.jsx";
import ContactLinks from "../components/customer/ContactLinks.jsx";
import CurrentCar from "../components/customer/CurrentCar.jsx";
import Facts from "../components/Facts.jsx";
import History from "../components/History.jsx";
import Notice from "../components/Notice.jsx";
import Page from "../components/Page.jsx";
import Pill from "../components/Pill.jsx";
import RecordPage from "../components/RecordPage.jsx";
import { LINK_PILLS } from "../constants/statuses.js";
import useAction from "../hooks/useAction.js";
import useSettings from "../hooks/useSettings.js";
import { formatMoment, nameOf } from "../utils/format.js";

const momentIfAny = (instant) => instant && formatMoment(instant);

function askToRevoke({ userId, userName, status, accountId, backedSubscriptionId }) {
  const effects = [
    isLive(status) && `${userName} stops seeing driver offers at once, and is told.`,
    "The partner account is freed, so that its owner can link it.",
    backedSubscriptionId && "The open subscription keeps its driver price.",
  ];
  askFirst({
    title: isLive(status) ? "Revoke this link?" : "Free this partner account?",
    explanation: effects.filter(Boolean).join(" "),
    label: isLive(status) ? "Revoke link" : "Free account",
    variant: "danger",
    seen: { accountId },
    submit: (values, seen) => post(`/staff/driver-links/${userId}/revoke`, { seen }),
    done: "The partner account is free.",
  });
}

function DriverLink({ link }) {
  const { userId, status } = link;
  const partnerName = useSettings()?.partnerName ?? "The partner";
  const check = useAction(() => post(`/staff/driver-links/${userId}/check`), {
    done: (checked) =>
      checked.driverLinked
        ? `${partnerName} confirmed the account.`
        : linkEventText(checked, partnerName),
  });
  const actions = (
    <>
      <ContactLinks userId={userId} />
      {link.canRevoke && (
        <Button variant="caution" onClick={() => askToRevoke(link)}>
          {isLive(status) ? "Revoke" : "Free partner account"}
        </Button>
      )}
      {isLive(status) && (
        <Button loading={check.isPending} onClick={() => check.mutate()}>
          Re-check now
        </Button>
      )}
    </>
  );
  const events = link.history.map((event) => ({
    title: LINK_PILLS[event.status].label,
    lines: [
      linkEventText(event, partnerName),
      `${event.accountName} · ${formatMoment(event.createdAt)}`,
    ],
  }));
  const side = (
    <>
      <CurrentCar userId={userId} />
      <AuditTrail subjectType="user" subjectId={userId} />
    </>
  );

  return (
    <Page
      kind="Driver link"
      title={nameOf({ name: link.userName })}
      status={<Pill status={status} from={LINK_PILLS} />}
      note={link.userEmail}
      actions={actions}
    >
      <Notice>{check.error && `The check failed. ${check.error.message}`}</Notice>
      <Notice tone="waiting">
        {status === "active" &&
          link.lapsesAt &&
          `${partnerName} is not answering. Offers stay until the link is paused on ${formatMoment(link.lapsesAt)}.`}
      </Notice>
      <Columns side={side}>
        <Card title="Partner account">
          <Facts
            facts={{
              "Name on the partner account": link.accountName,
              "Name on the license": link.licenseName ?? "No approved license",
              "Account email": link.accountEmail,
              "Account id": link.accountId,
              Linked: momentIfAny(link.linkedAt),
              "Last verified": momentIfAny(link.verifiedAt),
            }}
          />
        </Card>
        <Card title="History">
          {events.length > 0 ? <History events={events} /> : <Text c="dimmed">Never linked.</Text>}
        </Card>
      </Columns>
    </Page>
  );
}

export default function DriverPage() {
  return (
    <RecordPage path="/staff/driver-links" kind="Driver link">
      {(link) => <DriverLink link={link} />}
    </RecordPage>
  );
}
