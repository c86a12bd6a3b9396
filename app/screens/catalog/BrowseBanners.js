import HoldBanner from "../checkout/HoldBanner";
import OffersBanner from "../driver-link/OffersBanner";

/** What other features have to say at the top of Browse. */
export default function BrowseBanners({ market }) {
  return (
    <>
      <HoldBanner />
      <OffersBanner market={market} />
    </>
  );
}
