import { formatDay } from "../../../rules/days.js";
import { formatMoney } from "../../../rules/money.js";
import AuditTrail from "../components/AuditTrail.jsx";
import Card from "../components/Card.jsx";
import Columns from "../components/Columns.jsx";
import ContactLinks from "../components/customer/ContactLinks.jsx";
import LinkSummary from "../components/customer/LinkSummary.jsx";
import Payments from "../components/customer/Payments.jsx";
import Facts from "../components/Facts.jsx";
import Page from "../components/Page.jsx";
import OwedBills from "../components/payments/OwedBills.jsx";
import Pill from "../components/Pill.jsx";
import RecordPage from "../components/RecordPage.jsx";
import SubscriptionsOf from "../components/subscription/SubscriptionsOf.jsx";
import TextLink from "../components/TextLink.jsx";
import useMarkets from "../hooks/useMarkets.js";
import { formatMoment, nameOf } from "../utils/format.js";

function Customer({ customer }) {
  const { id, latestScanId, approvedMonthlyLimitCents: limit, license } = customer;
  const markets = useMarkets();
  const side = (
    <>
      <Card title="Account">
        <Facts
          facts={{
            Email: customer.email,
            Phone: customer.phone,
            Market: markets.nameOf(customer.marketId),
            "Pays with": customer.methodLabel,
            Joined: formatMoment(customer.createdAt),
            Deleted: customer.deletedAt && formatMoment(customer.deletedAt),
          }}
        />
      </Card>
      <Card
        title="License"
        action={latestScanId && <TextLink to={`/licenses/${latestScanId}`}>Open scan</TextLink>}
      >
        <Facts
          facts={{
            Status: <Pill status={customer.approvalStatus} />,
            "Monthly limit": limit && formatMoney(limit),
            Expires: license && formatDay(license.expiry),
          }}
        />
      </Card>
      <LinkSummary customer={customer} />
    </>
  );
  return (
    <Page
      kind="Customer"
      title={nameOf(customer)}
      actions={!customer.deletedAt && <ContactLinks userId={id} only={["chats"]} />}
    >
      <Columns side={side}>
        <SubscriptionsOf userId={id} />
        <OwedBills userId={id} />
        <Payments userId={id} balanceDueCents={customer.balanceDueCents} />
        <AuditTrail subjectType="user" subjectId={id} />
      </Columns>
    </Page>
  );
}

export default function CustomerPage() {
  return (
    <RecordPage path="/staff/customers" kind="Customer">
      {(customer) => <Customer customer={customer} />}
    </RecordPage>
  );
}
