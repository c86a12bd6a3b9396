import HoldBanner from "../checkout/HoldBanner";
import OffersBanner from "../driver-link/OffersBanner";

/** What other features have to say at the top of Browse. */
export default function BrowseBanners() {
  return (
    <>
      <HoldBanner />
      <OffersBanner />
    </>
  );
}
