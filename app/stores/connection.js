import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** `online` means that our server answers, which a device with a network can still fail. */
const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((connection) => connection.online);

export const isOnline = () => useConnection.getState().online;

// Less than this is the network's delay, and not worth a write.
const CLOCK_SLACK_MS = 500;

/** How far the server's clock is ahead of the device's. Stored, for a start with no connection. */
export const useClockOffset = create(
  persist(() => ({ offsetMs: 0 }), {
    name: "clock",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** The server's time in milliseconds. Countdowns use it, since a phone's clock may be wrong. */
export const serverNow = () => Date.now() + useClockOffset.getState().offsetMs;

export function noteContact({ reached, serverTime }) {
  if (serverTime && Math.abs(Date.parse(serverTime) - serverNow()) > CLOCK_SLACK_MS) {
    useClockOffset.setState({ offsetMs: Date.parse(serverTime) - Date.now() });
  }
  if (reached !== isOnline()) useConnection.setState({ online: reached });
}
