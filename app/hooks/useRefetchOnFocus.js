import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { takeover } from "../utils/takeover";

/** Refreshes a query when the user comes back to its screen, which stayed mounted meanwhile. */
export default function useRefetchOnFocus({ refetch, isEnabled }) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener(
      "focus",
      () => takeover.running || refetch({ cancelRefetch: false }),
    );
  }, [navigation, refetch, isEnabled]);
}
