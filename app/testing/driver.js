import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { acceptUser } from "../stores/user";
import { APPROVED, fake, signInAs } from "./renderApp";

export async function signInLinked(fields) {
  const user = await signInAs({ ...APPROVED, ...fields });
  fake.world.changeLink(user, "active", "password");
  acceptUser({ ...user });
  return user;
}

export async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === "change");
  for (const state of ["background", "active"]) {
    await act(async () => listeners.forEach(([, listener]) => listener(state)));
  }
}
