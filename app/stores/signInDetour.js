import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import tabStorage from "../utils/tabStorage";

/**
 * What a guest left to sign in, kept so that a reload still leads back to it: the open `screens`,
 * the action that is `waiting` on one of them, and where a reset code went, as `codeSentTo`.
 */
export const useSignInDetour = create(
  persist(() => ({ screens: null, waiting: null, codeSentTo: null }), {
    name: "signInDetour",
    storage: createJSONStorage(() => tabStorage),
  }),
);
