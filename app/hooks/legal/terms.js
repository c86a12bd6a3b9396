import { api } from "../../api";
import { useServerQuery } from "../useServerQuery";

/** The terms in force, for anyone to read. */
export function useTerms() {
  return useServerQuery({ scope: "public", key: ["terms"], queryFn: () => api.getTerms() });
}
