import ListRow from "../../components/ListRow";
import Section from "../../components/Section";
import { goTo } from "../../routing/navigate";
import SignedContractRow from "../checkout/SignedContractRow";

export default function Papers({ subscription }) {
  return (
    <Section small title="Papers">
      <ListRow
        icon="card-outline"
        title="Payments"
        subtitle="History and payment method"
        onPress={() => goTo("Payments")}
      />
      <SignedContractRow subscription={subscription} />
    </Section>
  );
}
