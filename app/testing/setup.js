import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { api } from "../api";
import { noteContact } from "../stores/connection";
import { useDeviceMarket } from "../stores/market";
import { queryClient } from "../stores/queryCache";
import { clearSession } from "../stores/session";

// A first render compiles the screens that it loads, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => act(notify));
queryClient.setQueryDefaults([], { gcTime: Infinity });

beforeEach(async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  api.fake.reset();
  await clearSession();
  noteContact({ reached: true });
  useDeviceMarket.setState({ marketId: null });
  queryClient.clear();
  await AsyncStorage.clear();
});
