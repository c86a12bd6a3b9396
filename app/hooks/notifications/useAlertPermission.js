import { alertPermission, askForAlerts } from "../../utils/deviceAlerts";
import { useServerQuery } from "../useServerQuery";

/** Whether the device lets us raise alerts. As a query, it is read again on return from Settings. */
export default function useAlertPermission() {
  const { data: status, refetch } = useServerQuery({
    scope: "public",
    key: ["alert-permission"],
    queryFn: alertPermission,
  });

  async function ask() {
    await askForAlerts();
    await refetch();
  }

  return { status, ask };
}
