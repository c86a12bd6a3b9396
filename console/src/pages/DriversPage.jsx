import CustomerCell from "../components/CustomerCell.jsx";
import Page from "../components/Page.jsx";
import Pill from "../components/Pill.jsx";
import SearchableList from "../components/SearchableList.jsx";
import TwoLines from "../components/TwoLines.jsx";
import { LINK_PILLS, optionsFrom } from "../constants/statuses.js";
import { fromNow } from "../utils/format.js";

const COLUMNS = {
  Customer: ({ userName, userEmail }, to) => (
    <CustomerCell customer={{ name: userName, email: userEmail }} to={to} />
  ),
  "Partner account": ({ accountName, accountEmail, accountId }) => (
    <TwoLines under={accountEmail ?? accountId}>{accountName}</TwoLines>
  ),
  Status: ({ status }) => <Pill status={status} from={LINK_PILLS} />,
  "Last verified": ({ verifiedAt, lapsesAt }) => (
    <TwoLines under={lapsesAt && "The partner is not answering"}>{fromNow(verifiedAt)}</TwoLines>
  ),
};

const options = optionsFrom(LINK_PILLS).filter(({ value }) => value !== "none");
const CHOICES = [{ name: "status", label: "Status", any: "Any status", options }];

export default function DriversPage() {
  return (
    <Page
      title="Drivers"
      note="Everyone who has linked a partner account. Only a linked driver sees offers."
    >
      <SearchableList
        label="Driver links"
        path="/staff/driver-links"
        searchHint="Search by customer, or partner account name or email"
        choices={CHOICES}
        columns={COLUMNS}
        rowLink={({ userId }) => `/drivers/${userId}`}
        empty={{
          icon: "link",
          title: "No driver has linked yet",
          hint: "Drivers link their partner account under Offers in the app.",
        }}
      />
    </Page>
  );
}
