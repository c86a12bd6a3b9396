import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import LegalLinks from "../../components/legal/LegalLinks";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import { privacyFacts } from "../../constants/privacy";
import { useSettingsQuery } from "../../hooks/settings";

function Topic({ title, facts }) {
  return (
    <Card>
      <Section title={title}>
        {facts.filter(Boolean).map(([name, text]) => (
          <View key={name}>
            <AppText variant="strong" level={3}>
              {name}
            </AppText>
            <AppText>{text}</AppText>
          </View>
        ))}
      </Section>
    </Card>
  );
}

export default function PrivacyScreen() {
  const query = useSettingsQuery();
  return (
    <Screen header={<PageHeader title="Privacy" />}>
      <QueryState query={query}>
        {(settings) =>
          Object.entries(privacyFacts(settings)).map(([title, facts]) => (
            <Topic key={title} title={title} facts={facts} />
          ))
        }
      </QueryState>
      <LegalLinks pages={["Terms"]} />
    </Screen>
  );
}
