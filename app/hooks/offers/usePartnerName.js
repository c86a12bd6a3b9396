import useSettings from "../useSettings";

export default function usePartnerName() {
  return useSettings()?.partnerName ?? "Your driver app";
}
