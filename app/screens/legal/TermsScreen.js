import AppText from "../../components/AppText";
import Card from "../../components/Card";
import ContractText from "../../components/checkout/ContractText";
import LegalLinks from "../../components/legal/LegalLinks";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useTerms } from "../../hooks/legal/terms";

export default function TermsScreen() {
  const terms = useTerms();
  return (
    <Screen header={<PageHeader title="Terms" />} onRefresh={terms.refetch}>
      <QueryState query={terms}>
        {({ termsVersion, text }) => (
          <Card>
            <AppText variant="heading" level={2}>
              What you would sign
            </AppText>
            <AppText variant="support">
              Version {termsVersion}. Your contract puts your name, your car and its prices above
              these terms.
            </AppText>
            <ContractText text={text} />
          </Card>
        )}
      </QueryState>
      <LegalLinks pages={["Privacy"]} />
    </Screen>
  );
}
