import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** The market last chosen on this device. An account's own market comes before it. */
export const useDeviceMarket = create(
  persist(() => ({ marketId: null }), {
    name: "market",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
