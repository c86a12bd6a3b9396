import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import Notice from "../Notice";
import Sheet from "../Sheet";
import ProviderPage from "./ProviderPage";

const PAGE_HEIGHT = 420;

/** The provider's page in a sheet. Give it a `title` and the `sheetProps` of usePaymentSheet. */
export default function PaymentSheet({ title, url, visible, unsure, onConfirmed, onClose, note }) {
  return (
    <Sheet title={title} visible={visible} onClose={onClose} scroll={false}>
      <View style={styles.body}>
        {unsure ? (
          <Notice
            icon="cloud-offline-outline"
            title="Checking…"
            message="The connection dropped. Anything you've sent counts only once."
          />
        ) : (
          note
        )}
        <View style={styles.page}>
          {url ? <ProviderPage key={url} url={url} onConfirmed={onConfirmed} /> : null}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, gap: space.sm, paddingHorizontal: space.xl },
  page: { height: PAGE_HEIGHT, flexShrink: 1, marginHorizontal: -space.xs },
});
