import { useState } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { colors } from "../../constants/theme";
import LoadingState from "../LoadingState";
import MissingPage from "./MissingPage";
import { saysConfirmed } from "./sheetMessage";

// A bank's sign-in opens in its app or the browser, which shows whose page it is, and the sheet stays.
function openOutside({ nativeEvent: { targetUrl } }) {
  if (targetUrl.startsWith("https://")) Linking.openURL(targetUrl);
}

/** The payment provider's own page. Card and bank numbers never pass through the app. */
export default function ProviderPage({ url, onConfirmed }) {
  const [failed, setFailed] = useState(false);
  if (failed) return <MissingPage onRetry={() => setFailed(false)} />;
  return (
    <WebView
      testID="provider-page"
      source={{ uri: url }}
      incognito
      nestedScrollEnabled
      startInLoadingState
      javaScriptCanOpenWindowsAutomatically
      onOpenWindow={openOutside}
      onMessage={({ nativeEvent }) => saysConfirmed(nativeEvent.data) && onConfirmed()}
      onError={() => setFailed(true)}
      onHttpError={() => setFailed(true)}
      renderLoading={() => (
        <View style={styles.cover}>
          <LoadingState />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, backgroundColor: colors.card },
});
