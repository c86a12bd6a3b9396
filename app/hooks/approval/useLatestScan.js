import { api } from "../../api";
import { queryClient } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { currentUser } from "../../stores/user";
import { refreshMe } from "../account/useMe";
import { useServerQuery } from "../useServerQuery";

const KEY = "latest-license-scan";
const PENDING_POLL_MS = 3000;

/** The user comes first, so that Start already works when a decision shows. */
async function fetchLatestScan() {
  const [scan = null] = (await api.listLicenseScans({ limit: 1 })).items;
  if (scan && scan.decision !== currentUser()?.approvalStatus) await refreshMe();
  return scan;
}

export async function rememberScan(scan) {
  const key = accountKey(KEY);
  await refreshMe();
  await queryClient.cancelQueries({ queryKey: key });
  queryClient.setQueryData(key, scan);
}

/** The user's newest LicenseScan or null, watched while it is pending. Never kept on the device. */
export default function useLatestScan() {
  return useServerQuery({
    key: [KEY],
    queryFn: fetchLatestScan,
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.decision === "pending" && PENDING_POLL_MS,
  });
}
