import { formatDay } from "../../../../rules/days.js";
import useRecord from "../../hooks/useRecord.js";
import Facts from "../Facts.jsx";
import Notice from "../Notice.jsx";
import PrivatePhoto from "../PrivatePhoto.jsx";
import QueryState from "../QueryState.jsx";

function Comparison({ customer: { license, approvalStatus, driverAccountName }, subscription }) {
  if (!license) return <Notice>This customer has no approved license.</Notice>;
  // The account that earned the price counts, even if it has been unlinked since.
  const partnerName = subscription.driverAccountName ?? driverAccountName;
  return (
    <>
      <PrivatePhoto imageRef={license.frontImageRef} alt="Front of the license" height={220} />
      <div className="inset">
        <Facts
          facts={{
            "Name on the license": license.fullName,
            "Name on the partner account": partnerName,
            Expires: formatDay(license.expiry),
          }}
        />
      </div>
      <Notice tone="waiting">
        {approvalStatus !== "approved" &&
          `The customer's newest scan is ${approvalStatus}. This is the last one approved.`}
      </Notice>
    </>
  );
}

/** What the agent compares with the person and the card in front of them. */
export default function IdentityCheck({ subscription }) {
  const query = useRecord(`/staff/customers/${subscription.userId}`);
  return (
    <QueryState query={query}>
      {(customer) => <Comparison customer={customer} subscription={subscription} />}
    </QueryState>
  );
}
