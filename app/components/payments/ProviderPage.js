import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { colors } from "../../constants/theme";
import ErrorState from "../ErrorState";
import LoadingState from "../LoadingState";
import { saysConfirmed } from "./sheetMessage";

const NO_PAGE = { message: "The payment page did not arrive. Check your connection." };

/** The payment provider's own page. Card and bank numbers never pass through the app. */
export default function ProviderPage({ url, onConfirmed }) {
  const page = useRef(null);
  return (
    <WebView
      ref={page}
      testID="provider-page"
      source={{ uri: url }}
      incognito
      nestedScrollEnabled
      startInLoadingState
      onMessage={({ nativeEvent }) => saysConfirmed(nativeEvent.data) && onConfirmed()}
      renderLoading={() => (
        <View style={styles.cover}>
          <LoadingState />
        </View>
      )}
      renderError={() => (
        <View style={styles.cover}>
          <ErrorState error={NO_PAGE} onRetry={() => page.current.reload()} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, backgroundColor: colors.card },
});
