import { create } from "zustand";

/** `online` means that our server answers, which a device with a network can still fail. */
const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((connection) => connection.online);

export const isOnline = () => useConnection.getState().online;

let clockOffsetMs = 0;

/** The server's time in milliseconds. Countdowns use it, since a phone's clock may be wrong. */
export const serverNow = () => Date.now() + clockOffsetMs;

export function noteContact({ reached, serverTime }) {
  if (serverTime) clockOffsetMs = Date.parse(serverTime) - Date.now();
  if (reached !== isOnline()) useConnection.setState({ online: reached });
}
