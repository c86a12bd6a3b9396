import { StyleSheet, View } from "react-native";
import AreaWaitlist from "../../components/catalog/AreaWaitlist";
import LocationSuggestion from "../../components/catalog/LocationSuggestion";
import ChoiceRow from "../../components/ChoiceRow";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import { space } from "../../constants/theme";
import {
  useChooseMarket,
  useCurrentMarket,
  useMarkets,
  useMarketSuggestion,
} from "../../hooks/catalog/markets";
import { useWaitlist } from "../../hooks/catalog/waitlist";
import { resetTo } from "../../routing/navigate";

const GROUPS = {
  live: { title: "Available now", icon: "location-outline" },
  coming_soon: { title: "Coming soon", icon: "time-outline" },
};

function MarketGroup({ status, markets, chosenId, onChoose }) {
  const { title, icon } = GROUPS[status];
  const listed = markets.filter((market) => market.status === status);
  if (listed.length === 0) return null;
  return (
    <Section small title={title}>
      <View role="radiogroup" aria-label={title} style={styles.rows}>
        {listed.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            icon={icon}
            title={name}
            selected={id === chosenId}
            onPress={() => onChoose(id)}
            style={styles.row}
          />
        ))}
      </View>
    </Section>
  );
}

export default function MarketScreen() {
  const query = useMarkets();
  const { marketId } = useCurrentMarket();
  const suggestion = useMarketSuggestion(query.data);
  const choose = useChooseMarket((market) => resetTo("Browse", { market }));
  const waitlist = useWaitlist();
  const outside = suggestion.problem === "outside";

  const elsewhere = (
    <AreaWaitlist
      markets={query.data}
      onChoose={choose}
      entries={waitlist.entries.filter((entry) => !entry.marketId)}
      onJoin={(area) => waitlist.join({ marketId: null, area })}
      onLeave={waitlist.leave}
    />
  );

  return (
    <Screen header={<PageHeader title="Choose your city" />}>
      <QueryState query={query}>
        {(markets) => (
          <>
            <LocationSuggestion suggestion={suggestion} onChoose={choose} />
            {outside && elsewhere}
            {Object.keys(GROUPS).map((status) => (
              <MarketGroup
                key={status}
                status={status}
                markets={markets}
                chosenId={marketId}
                onChoose={choose}
              />
            ))}
            {!outside && elsewhere}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  row: { flexGrow: 1, flexBasis: 260 },
});
