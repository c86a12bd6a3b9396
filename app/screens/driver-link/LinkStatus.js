import { useState } from "react";
import { StyleSheet } from "react-native";
import { isLive } from "../../../rules/driver-link";
import Button from "../../components/Button";
import LinkCard from "../../components/driver-link/LinkCard";
import LinkHistory from "../../components/driver-link/LinkHistory";
import UnlinkEffects from "../../components/driver-link/UnlinkEffects";
import Notice from "../../components/Notice";
import Sheet from "../../components/Sheet";
import { useCurrentMarket } from "../../hooks/catalog/markets";
import useWide from "../../hooks/device/useWide";
import {
  useCheckLink,
  useDriverLink,
  useLinkHistory,
  useUnlink,
} from "../../hooks/driver-link/link";
import useRefetchOnFocus from "../../hooks/useRefetchOnFocus";
import { formatInstant } from "../../utils/format";

const Action = (props) => <Button small variant="outline" style={styles.action} {...props} />;

const History = (props) => <LinkHistory query={useLinkHistory()} {...props} />;

/** The part of Offers about a link that the user has or had: its state, history and controls. */
export default function LinkStatus({ status, partnerName }) {
  const timeZone = useCurrentMarket().market?.timeZone;
  const query = useDriverLink();
  const link = query.data;
  const check = useCheckLink();
  const unlink = useUnlink(partnerName, (preview) => (
    <UnlinkEffects preview={preview} partnerName={partnerName} />
  ));
  const [historyOpen, setHistoryOpen] = useState(false);
  const wide = useWide();
  useRefetchOnFocus(query);

  return (
    <>
      {link?.lapsesAt && (
        <Notice
          title={`We can't reach ${partnerName} just now`}
          message={`Your driver prices still apply. They pause on ${formatInstant(link.lapsesAt, timeZone)} if we can't verify you by then.`}
        />
      )}
      <LinkCard
        timeZone={timeZone}
        oneRow={wide && isLive(status)}
        status={status}
        link={link}
        partnerName={partnerName}
      >
        {(status === "lapsed" || link?.lapsesAt) && (
          <Action variant="dark" label="Check now" busy={check.busy} onPress={check.run} />
        )}
        <Action label="History" onPress={() => setHistoryOpen(true)} />
        {isLive(status) && <Action label="Unlink" busy={unlink.busy} onPress={unlink.run} />}
      </LinkCard>
      <Sheet visible={historyOpen} title="Link history" onClose={() => setHistoryOpen(false)}>
        <History timeZone={timeZone} partnerName={partnerName} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
