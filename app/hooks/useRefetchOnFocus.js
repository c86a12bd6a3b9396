import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Refreshes a query when the user comes back to its screen, which stayed mounted meanwhile. */
export default function useRefetchOnFocus({ refetch, isEnabled }) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener("focus", () => refetch({ cancelRefetch: false }));
  }, [navigation, refetch, isEnabled]);
}
