import { StyleSheet, View } from "react-native";
import { keptPriceText } from "../../../rules/driver-link";
import { largestSavingText } from "../../../rules/promotions";
import { HOLD_STATES } from "../../../rules/subscription-states";
import Button from "../../components/Button";
import LinkFacts from "../../components/driver-link/LinkFacts";
import LinkProblem from "../../components/driver-link/LinkProblem";
import { LOSSES } from "../../components/driver-link/linkStatuses";
import OffersPitch from "../../components/driver-link/OffersPitch";
import PasswordSheet from "../../components/driver-link/PasswordSheet";
import LightHeader from "../../components/LightHeader";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import { layout, space } from "../../constants/theme";
import { useWithAccount } from "../../hooks/accounts/session";
import { useBrowsedMarket } from "../../hooks/catalog/markets";
import useWide from "../../hooks/device/useWide";
import { useConsentLink, usePasswordLink } from "../../hooks/driver-link/linking";
import { useSavingWatch } from "../../hooks/driver-link/offers";
import { useCurrentSubscription } from "../../hooks/subscriptions/subscriptions";
import LinkStatus from "./LinkStatus";
import LossNotice from "./LossNotice";

/** Offers for whoever gets no driver prices now: a guest, or a user whose link has this `status`. */
export default function Invitation({ status, settings: { partnerName, linkMethods, demo } }) {
  const consent = useConsentLink();
  const password = usePasswordLink();
  const startConsent = useWithAccount(consent.run, "link");
  const startPassword = useWithAccount(password.open, "link", "link by password");
  const subscription = useCurrentSubscription().data;
  const saving = largestSavingText(useBrowsedMarket().market);
  useSavingWatch();
  const wide = useWide();
  const column = [styles.column, wide && styles.half];
  const byConsent = linkMethods.includes("consent");
  const first = status === "none";
  const keepsDriverPrice = status === "unlinked" && subscription?.priceBasis === "driver";
  // Linking can still lower an unpaid hold, but not a car that is paid for.
  const keepsStandardPrice =
    first && subscription?.priceBasis === "standard" && !HOLD_STATES.includes(subscription.state);
  const linkStatus = <LinkStatus status={status} partnerName={partnerName} />;

  return (
    <Screen
      maxWidth={wide ? layout.site : undefined}
      header={
        <LightHeader
          title="Offers"
          subtitle="For ride-hailing drivers"
          maxWidth={wide ? layout.site : undefined}
        />
      }
    >
      {(keepsDriverPrice || keepsStandardPrice) && (
        <Notice tone="planned" icon="lock-closed" message={keptPriceText(subscription)} />
      )}
      {status in LOSSES && <LossNotice status={status} />}
      {status === "lapsed" && linkStatus}
      <View style={[styles.column, wide && styles.columns]}>
        <View style={column}>
          <OffersPitch
            pictured={first}
            title={first ? (saving ?? "Drive for a living?") : "Get your driver\nprices back"}
            message={`${!first && saving ? `${saving}. ` : ""}Link your ${partnerName} account to get driver prices on cars with an offer.`}
          >
            <LinkProblem error={consent.error} partnerName={partnerName} />
            {byConsent && (
              <Button
                label={`Link with ${partnerName}`}
                busy={consent.busy}
                onPress={() => startConsent()}
              />
            )}
            {linkMethods.includes("password") && (
              <Button
                variant={byConsent ? "link" : "primary"}
                label="Link with email and password"
                onPress={() => startPassword()}
              />
            )}
          </OffersPitch>
        </View>
        <View style={column}>
          {!first && status !== "lapsed" && linkStatus}
          <LinkFacts partnerName={partnerName} />
        </View>
      </View>
      <PasswordSheet link={password} partnerName={partnerName} demo={demo} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.lg },
  columns: { flexDirection: "row" },
  half: { flex: 1 },
});
