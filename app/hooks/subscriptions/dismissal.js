import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const useDismissed = create(
  persist(() => ({ id: null }), { name: "ended", storage: createJSONStorage(() => AsyncStorage) }),
);

/** Whether the news of this subscription's end was dismissed on this device. */
export const useDismissal = (id) => ({
  dismissed: useDismissed((state) => state.id === id),
  dismiss: () => useDismissed.setState({ id }),
});
