import NetInfo from "@react-native-community/netinfo";
import { SERVER_ORIGIN } from "../constants/server";

export function watchNetwork(onChange) {
  // Left alone, NetInfo polls a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_ORIGIN}/api/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
