import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import CheckoutFrame from "../../components/checkout/CheckoutFrame";
import OrderCard from "../../components/checkout/OrderCard";
import Promises from "../../components/checkout/Promises";
import SignatureField from "../../components/checkout/SignatureField";
import TermsReader from "../../components/checkout/TermsReader";
import ChoiceRow from "../../components/ChoiceRow";
import Notice from "../../components/Notice";
import QueryState from "../../components/QueryState";
import Section from "../../components/Section";
import { space } from "../../constants/theme";
import { useContract, useSigning } from "../../hooks/checkout/contract";
import useScrollToNews from "../../hooks/device/useScrollToNews";
import useWide from "../../hooks/device/useWide";
import { useOnline } from "../../stores/connection";
import CancelHold from "./CancelHold";
import RestartOffer from "./RestartOffer";

const TWO_COLUMNS = 1000;

export default function ReviewStep({ subscription, navigation }) {
  const { query, contract, changed } = useContract(subscription.id);
  const { read, consent, strokes, missing, update, accept } = useSigning(subscription, contract);
  const [drawing, setDrawing] = useState(false);
  const online = useOnline();
  const wide = useWide();
  const page = useScrollToNews(changed && contract.textHash);

  // A stroke that starts near the edge must not swipe the screen away.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: Platform.OS === "ios" });
  }, [navigation]);

  const hint = online ? missing : "You're offline. Signing needs a connection.";
  return (
    <CheckoutFrame
      title="Review & Sign"
      step="sign"
      heldUntil={subscription.holdExpiresAt}
      maxWidth={wide ? TWO_COLUMNS : undefined}
      // In a browser the pad's own touch-action holds the page still.
      scrollProps={{ ref: page, scrollEnabled: Platform.OS === "web" || !drawing }}
      footer={
        <View style={[styles.accept, wide && styles.underPad]}>
          <AppText variant="caption" center role="status" aria-live="polite">
            {hint ?? "Signing charges nothing. You pay next."}
          </AppText>
          <Button
            label="Accept and sign"
            disabled={Boolean(missing)}
            busy={accept.busy}
            onPress={accept.run}
          />
        </View>
      }
    >
      {(changed || subscription.resignReason) && (
        <Notice
          icon="document-text"
          title="Our terms have changed"
          message="Please read the new ones and sign again. Your price and your hold are the same, and you haven't been charged."
        />
      )}
      <RestartOffer subscription={subscription} />
      <View style={[styles.parts, wide && styles.columns]}>
        <View style={wide && styles.summary}>
          <OrderCard subscription={subscription}>
            <Promises mileageAllowance={subscription.mileageAllowance} />
          </OrderCard>
          {wide && <CancelHold subscription={subscription} />}
        </View>
        <View style={[styles.parts, wide && styles.signing]}>
          {contract ? (
            <>
              <Section title="Read the terms">
                <TermsReader
                  key={contract.textHash}
                  text={contract.text}
                  read={read}
                  onRead={() => update({ read: true })}
                />
              </Section>
              <Section title="Sign">
                <ChoiceRow
                  role="checkbox"
                  title={contract.consent}
                  selected={consent}
                  disabled={accept.busy}
                  onPress={() => update({ consent: !consent })}
                />
                <SignatureField
                  strokes={strokes}
                  locked={!read}
                  busy={accept.busy}
                  onChange={(drawn) => update({ strokes: drawn })}
                  onDrawing={setDrawing}
                />
              </Section>
            </>
          ) : (
            <QueryState query={query} />
          )}
        </View>
      </View>
      {!wide && <CancelHold subscription={subscription} />}
    </CheckoutFrame>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.xxl },
  columns: { flexDirection: "row", gap: space.section },
  summary: {
    flex: 5,
    gap: space.lg,
    alignSelf: "flex-start",
    ...Platform.select({ web: { position: "sticky", top: space.lg } }),
  },
  signing: { flex: 6 },
  accept: { gap: space.sm, width: "100%", maxWidth: 510, alignSelf: "center" },
  underPad: { alignSelf: "flex-end" },
});
