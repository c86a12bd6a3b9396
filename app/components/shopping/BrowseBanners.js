import HoldBanner from "../checkout/HoldBanner";

/** What other features have to say at the top of Browse. Each renders nothing when it has no news. */
export default function BrowseBanners() {
  return (
    <>
      <HoldBanner />
    </>
  );
}
