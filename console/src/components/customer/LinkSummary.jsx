import { LINK_PILLS } from "../../constants/statuses.js";
import Card from "../Card.jsx";
import Facts from "../Facts.jsx";
import Pill from "../Pill.jsx";
import TextLink from "../TextLink.jsx";

export default function LinkSummary({ customer: { id, driverLinkStatus, driverAccountName } }) {
  const history = driverLinkStatus !== "none" && (
    <TextLink to={`/drivers/${id}`}>Open link</TextLink>
  );
  return (
    <Card title="Driver link" action={history}>
      <Facts
        facts={{
          Status: <Pill status={driverLinkStatus} from={LINK_PILLS} />,
          "Partner account": driverAccountName,
        }}
      />
    </Card>
  );
}
