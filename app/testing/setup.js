import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { api } from "../api";
import { useModalLine } from "../hooks/device/useModalTurn";
import { useBrowsed } from "../stores/browsed";
import { noteContact } from "../stores/connection";
import { useDeviceMarket } from "../stores/market";
import { useOutbox } from "../stores/outbox";
import { queryClient } from "../stores/queryCache";
import { clearSession } from "../stores/session";

// React keeps a stack for every element, and Jest makes each a hundred frames deep.
Error.stackTraceLimit = 15;

// A first render compiles the screens that it loads, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 20_000 });
queryClient.setQueryDefaults([], { gcTime: Infinity });

// A screen that polls every few seconds is watched each second here, to spare its test the wait.
timeoutManager.setTimeoutProvider({
  setTimeout,
  clearTimeout,
  clearInterval,
  setInterval: (poll, ms) => setInterval(poll, ms <= 5000 ? 1000 : ms),
});

// The whole app runs on real timers, so lists, cards and queries update outside act(). Tests wait
// for what they expect, and React's warning about it would bury every real one.
const reportError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes("not wrapped in act")) reportError(message, ...details);
};

beforeEach(async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  api.fake.reset();
  await clearSession();
  noteContact({ reached: true });
  useOutbox.setState({ messages: [] });
  useDeviceMarket.setState({ marketId: null });
  useBrowsed.setState({ marketId: null });
  useModalLine.setState({ line: [] });
  queryClient.clear();
  await AsyncStorage.clear();
});
