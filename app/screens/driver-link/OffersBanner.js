import PromoBanner from "../../components/PromoBanner";
import { useMe } from "../../hooks/accounts/me";
import { goTo } from "../../routing/navigate";
import LossBanner from "./LossBanner";

const LINKED = { title: "Your driver prices are on", message: "See the biggest savings first" };
const INVITATION = { title: "Drive for a living?", message: "Link your account and pay less" };

/** Browse's word on driver prices: that they are on, that they could be, or why they went. */
export default function OffersBanner() {
  const words = useMe().data?.driverLinked ? LINKED : INVITATION;
  return (
    <LossBanner>
      <PromoBanner icon="pricetag" {...words} onPress={() => goTo("Offers")} />
    </LossBanner>
  );
}
