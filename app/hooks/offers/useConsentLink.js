import { api } from "../../api";
import { visitConsentPage } from "../../utils/consentPage";
import useAction from "../useAction";
import { LINK_OFFLINE } from "./linkAccount";

const fetchUrl = async (returnTo) => (await api.startDriverConsent(returnTo)).url;

/** `run()` opens the partner's consent page. Its answer arrives at the DriverLinkReturn screen. */
export default function useConsentLink() {
  return useAction(() => visitConsentPage(fetchUrl), {
    inline: true,
    offlineMessage: LINK_OFFLINE,
  });
}
