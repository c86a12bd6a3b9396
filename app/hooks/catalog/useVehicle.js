import { api } from "../../api";
import { useServerQuery } from "../useServerQuery";

export default function useVehicle(id) {
  return useServerQuery({
    scope: "priced",
    key: ["vehicle", id],
    queryFn: () => api.getVehicle(id),
    enabled: Boolean(id),
    persist: true,
  });
}
