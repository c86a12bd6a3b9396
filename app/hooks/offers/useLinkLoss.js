import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import useMe from "../account/useMe";

const LOST = ["revoked", "lapsed"];

const useDismissed = create(
  persist(() => ({ lossId: null }), {
    name: "link-loss",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Driver prices that the user lost without asking, until they dismiss the news; otherwise null. */
export default function useLinkLoss() {
  const { id, driverLinkStatus: status, linkRevision } = useMe().data ?? {};
  const lossId = `${id} ${status} ${linkRevision}`;
  const dismissed = useDismissed((state) => state.lossId === lossId);
  if (!LOST.includes(status) || dismissed) return null;
  return { status, dismiss: () => useDismissed.setState({ lossId }) };
}
