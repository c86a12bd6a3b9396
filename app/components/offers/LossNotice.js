import { keptPriceText, linkEventText } from "../../../rules/driver-link";
import useDriverLink from "../../hooks/offers/useDriverLink";
import usePartnerName from "../../hooks/offers/usePartnerName";
import useCurrentSubscription from "../../hooks/subscriptions/useCurrentSubscription";
import Notice from "../Notice";
import { LOSSES } from "./linkStatuses";

/** Why driver prices went, what shows in their place, and which price stays. */
export default function LossNotice({ status, ...props }) {
  const partnerName = usePartnerName();
  const link = useDriverLink().data;
  const subscription = useCurrentSubscription().data;
  const { tone, title, effect } = LOSSES[status];
  const sentences = [
    link?.cause && linkEventText(link, partnerName),
    effect,
    subscription?.priceBasis === "driver" && keptPriceText(subscription),
  ];
  return (
    <Notice tone={tone} title={title} message={sentences.filter(Boolean).join(" ")} {...props} />
  );
}
