import { api } from "../../api";
import { useServerList } from "../useServerQuery";

export default function usePaymentHistory(options) {
  return useServerList({
    key: ["billing", "payments"],
    fetchPage: (cursor) => api.listPayments({ cursor }),
    persist: true,
    ...options,
  });
}
