import { api } from "../../api";
import { useServerQuery } from "../useServerQuery";

/** Cars like this one that the viewer could start. */
export default function useSimilarVehicles(id, { enabled }) {
  return useServerQuery({
    scope: "priced",
    key: ["similar", id],
    queryFn: async () => (await api.listSimilarVehicles(id)).items,
    enabled,
  });
}
