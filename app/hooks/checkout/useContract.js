import { useState } from "react";
import { api } from "../../api";
import { useServerQuery } from "../useServerQuery";

/** The text to sign, and whether it has `changed` since the user first saw it. */
export default function useContract(subscriptionId) {
  const query = useServerQuery({
    key: ["subscriptions", subscriptionId, "contract"],
    queryFn: () => api.getContract(subscriptionId),
    gcTime: 0,
  });
  const textHash = query.data?.textHash;
  const [firstHash, setFirstHash] = useState(textHash);
  if (textHash && !firstHash) setFirstHash(textHash);
  return { query, contract: query.data, changed: Boolean(firstHash) && textHash !== firstHash };
}
