import { api } from "../../api";
import { queryClient } from "../../stores/queryCache";
import { pricedKey } from "../../stores/queryKeys";
import { useSession } from "../../stores/session";
import { acceptUser, currentUser } from "../../stores/user";
import useMe from "../account/useMe";
import { useServerQuery } from "../useServerQuery";

/** Makes a call that answers the link, and changes every price at once with no further call. */
export async function withLinkAnswer(call) {
  const { userId } = useSession.getState();
  const link = await call();
  const { driverLinked, driverAccountId, linkRevision, status: driverLinkStatus } = link;
  const user = currentUser();
  const news = { driverLinked, driverAccountId, linkRevision, driverLinkStatus };
  if (user?.id === userId && acceptUser({ ...user, ...news })) {
    queryClient.setQueryData(pricedKey("driver-link", link.status), link);
  }
  return link;
}

/** The query for the details of the user's link. */
export default function useDriverLink() {
  const status = useMe().data?.driverLinkStatus;
  return useServerQuery({
    // Keyed like this, the details never contradict the User beside them.
    scope: "priced",
    key: ["driver-link", status],
    queryFn: () => withLinkAnswer(api.getDriverLink),
    enabled: Boolean(status),
    persist: true,
  });
}
