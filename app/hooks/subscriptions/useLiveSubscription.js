import { useIsFocused } from "@react-navigation/native";
import useRefetchOnFocus from "../useRefetchOnFocus";
import useCurrentSubscription from "./useCurrentSubscription";

const POLL_MS = 5000;

/** The open subscription, watched while the screen is in front, since an agent can move it on. */
export default function useLiveSubscription() {
  const query = useCurrentSubscription({ refetchInterval: useIsFocused() && POLL_MS });
  useRefetchOnFocus(query);
  return query;
}
