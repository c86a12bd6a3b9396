import { Button, SimpleGrid } from "@mantine/core";
import { formatMoney } from "../../../rules/money.js";
import { discountText } from "../../../rules/promotions.js";
import { post } from "../api/client.js";
import askFirst from "../components/askFirst.jsx";
import AuditTrail from "../components/AuditTrail.jsx";
import Card from "../components/Card.jsx";
import Facts from "../components/Facts.jsx";
import Page from "../components/Page.jsx";
import Pill from "../components/Pill.jsx";
import {
  carsOf,
  cityOf,
  daysOf,
  PROMOTION_PILLS,
} from "../components/promotions/describePromotion.js";
import PromotionForm from "../components/promotions/PromotionForm.jsx";
import RecordPage from "../components/RecordPage.jsx";
import useMarkets from "../hooks/useMarkets.js";

const ENDINGS = {
  running: {
    button: "End now",
    title: "End this promotion?",
    explanation:
      "Each car goes back to its next best price now. Holds and contracts keep theirs. It cannot be restarted.",
    label: "End promotion",
    done: "It has ended. Open apps show that within 30 seconds.",
  },
  scheduled: {
    button: "Call off",
    title: "Call off this promotion?",
    explanation: "It will not start, and cannot be restarted.",
    label: "Call off promotion",
    done: "It is called off.",
  },
};

function Promotion({ promotion }) {
  const { id, name, status, results } = promotion;
  const markets = useMarkets();
  const { button, ...question } = ENDINGS[status] ?? {};
  const submit = () => post(`/staff/promotions/${id}/end`);
  const actions = button && (
    <Button variant="caution" onClick={() => askFirst({ ...question, variant: "danger", submit })}>
      {button}
    </Button>
  );
  return (
    <Page
      kind="Promotion"
      title={name}
      status={<Pill status={status} from={PROMOTION_PILLS} />}
      actions={actions}
    >
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing="lg">
        <Card title="Results">
          <Facts
            facts={{
              "Holds made": results.held.toLocaleString("en-US"),
              "Of those, paid": results.paid.toLocaleString("en-US"),
              "Discount given a month": formatMoney(results.monthlyDiscountCents),
            }}
          />
        </Card>
        <Card title={discountText(promotion)}>
          <Facts
            facts={{
              Cars: carsOf(promotion),
              City: cityOf(promotion, markets),
              Days: daysOf(promotion),
            }}
          />
        </Card>
      </SimpleGrid>
      {status !== "ended" && <PromotionForm key={id} promotion={promotion} />}
      <AuditTrail subjectType="promotion" subjectId={id} />
    </Page>
  );
}

export default function PromotionPage() {
  return (
    <RecordPage path="/staff/promotions" kind="Promotion">
      {(promotion) => <Promotion promotion={promotion} />}
    </RecordPage>
  );
}
