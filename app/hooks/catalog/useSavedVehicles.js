import { api } from "../../api";
import { useSignedIn } from "../../stores/session";
import { useServerQuery } from "../useServerQuery";

export default function useSavedVehicles() {
  return useServerQuery({
    scope: "priced",
    key: ["saved"],
    queryFn: async () => (await api.listSavedVehicles()).items,
    enabled: useSignedIn(),
    persist: true,
  });
}
