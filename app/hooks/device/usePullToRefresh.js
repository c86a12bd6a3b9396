import { useState } from "react";
import { RefreshControl } from "react-native";
import { colors } from "../../constants/theme";

/** A list's `refreshControl`. It spins for a pull only, not for refetches in the background. */
export default function usePullToRefresh(onRefresh) {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={handleRefresh}
      colors={[colors.accent]}
      tintColor={colors.accent}
    />
  );
}
