import CustomerCell from "../components/CustomerCell.jsx";
import Page from "../components/Page.jsx";
import Pill from "../components/Pill.jsx";
import SearchableList from "../components/SearchableList.jsx";
import { LINK_PILLS } from "../constants/statuses.js";
import useMarkets from "../hooks/useMarkets.js";
import { formatMoment } from "../utils/format.js";

export default function CustomersPage() {
  const markets = useMarkets();
  const columns = {
    Customer: (customer, to) => <CustomerCell customer={customer} to={to} />,
    Phone: ({ phone }) => phone,
    Market: ({ marketId }) => markets.nameOf(marketId),
    License: ({ approvalStatus }) => <Pill status={approvalStatus} />,
    "Driver link": ({ driverLinkStatus }) => <Pill status={driverLinkStatus} from={LINK_PILLS} />,
    Joined: ({ createdAt }) => formatMoment(createdAt),
  };
  return (
    <Page title="Customers" note="The newest first.">
      <SearchableList
        label="Customers"
        path="/staff/customers"
        searchHint="Search by name, name on license, email or phone"
        columns={columns}
        rowLink={({ id }) => `/customers/${id}`}
        empty={{
          icon: "people",
          title: "No customers yet",
          hint: "Whoever signs up in the app or on the website appears here.",
        }}
      />
    </Page>
  );
}
