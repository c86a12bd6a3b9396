import { keptPriceText, linkEventText } from "../../../rules/driver-link";
import { LOSSES } from "../../components/driver-link/linkStatuses";
import Notice from "../../components/Notice";
import { useDriverLink, usePartnerName } from "../../hooks/driver-link/link";
import { useCurrentSubscription } from "../../hooks/subscriptions/subscriptions";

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
