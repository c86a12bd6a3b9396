import ListRow from "../../components/ListRow";
import Section from "../../components/Section";
import { goTo } from "../../navigation/navigate";
import ContractRow from "../payments/ContractRow";

export default function Papers({ subscription }) {
  return (
    <Section small title="Papers">
      <ListRow
        icon="card-outline"
        title="Payments"
        subtitle="History and payment method"
        onPress={() => goTo("Payments")}
      />
      <ContractRow title="Contract" subscription={subscription} />
    </Section>
  );
}
