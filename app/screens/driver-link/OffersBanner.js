import { largestSavingText } from "../../../rules/promotions";
import PromoBanner from "../../components/PromoBanner";
import { useMe } from "../../hooks/accounts/me";
import { useSavingWatch } from "../../hooks/driver-link/offers";
import { goTo } from "../../routing/navigate";
import LossBanner from "./LossBanner";

const LINKED = { title: "Your driver prices are on", message: "See the biggest savings first" };

/** Browse's word on driver prices: that they are on, what they would save, or why they went. */
export default function OffersBanner({ market }) {
  useSavingWatch();
  const saving = largestSavingText(market);
  const invitation = saving && { title: "Drive for a living?", message: saving };
  const words = useMe().data?.driverLinked ? LINKED : invitation;
  return (
    <LossBanner>
      {words && <PromoBanner icon="pricetag" {...words} onPress={() => goTo("Offers")} />}
    </LossBanner>
  );
}
