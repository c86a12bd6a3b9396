import { createContext } from "react";

/** The operator's settings, for pieces that show them wherever they stand. Undefined until loaded. */
export const SettingsContext = createContext(undefined);
