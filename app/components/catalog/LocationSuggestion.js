import Button from "../Button";
import Notice from "../Notice";
import PromoBanner from "../PromoBanner";

const PROBLEMS = {
  denied: "Location is turned off for this app. Pick your city from the list.",
  unknown: "We couldn't find where you are. Pick your city from the list.",
  outside: "We're not in your area yet. Join the waitlist, or pick a city from the list.",
};

/** Location only suggests a market. The user still chooses it. */
export default function LocationSuggestion({
  suggestion: { market, problem, detecting, detect },
  onChoose,
}) {
  if (market) {
    return (
      <PromoBanner
        look="dark"
        icon="navigate"
        title={`You're near ${market.name}`}
        message={`Choose ${market.name}`}
        onPress={() => onChoose(market.id)}
      />
    );
  }
  return (
    <>
      <Button
        variant="dark"
        icon="navigate"
        label="Use my location"
        busy={detecting}
        onPress={detect}
      />
      {problem && <Notice message={PROBLEMS[problem]} />}
    </>
  );
}
