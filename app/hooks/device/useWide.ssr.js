import { createContext, useContext } from "react";

export const DrawnWide = createContext(false);

export default function useWide() {
  return useContext(DrawnWide);
}
