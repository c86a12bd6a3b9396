import Button from "../../components/Button";
import { describeLinkProblem, SUPPORT_ACTION } from "../../components/driver-link/LinkProblem";
import EmptyState from "../../components/EmptyState";
import LoadingState from "../../components/LoadingState";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";
import { usePartnerName } from "../../hooks/driver-link/link";
import { useConsentAnswer, useConsentLink } from "../../hooks/driver-link/linking";
import { resetTo } from "../../routing/navigate";

const backToOffers = () => resetTo("Offers");

function Problem({ error }) {
  const retry = useConsentLink();
  const { support, ...problem } = describeLinkProblem(retry.error ?? error, usePartnerName());
  const tryAgain = { label: "Try again", busy: retry.busy, onPress: retry.run };
  return (
    <EmptyState {...problem} action={support ? SUPPORT_ACTION : tryAgain}>
      <Button variant="link" label="Back to Offers" onPress={backToOffers} />
    </EmptyState>
  );
}

/** Where the partner's consent page sends the driver back to. */
export default function DriverLinkReturnScreen({ route: { params = {} }, navigation }) {
  const error = useConsentAnswer(params, navigation);
  return (
    <Screen header={<PageHeader title="Link your driver account" onBack={backToOffers} />}>
      {error ? <Problem error={error} /> : <LoadingState label="Linking your account" />}
    </Screen>
  );
}
