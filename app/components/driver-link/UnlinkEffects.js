import { keptPriceText } from "../../../rules/driver-link";
import { formatMoney } from "../../../rules/money";
import { vehicleName } from "../../../rules/vehicle";
import { colors } from "../../constants/theme";
import { countOf } from "../../utils/format";
import AppText from "../AppText";
import DashedRule from "../DashedRule";
import Panel from "../Panel";
import ValueRow from "../ValueRow";

function SavedCarRise({ offer }) {
  const { shownMonthlyCents, monthlyCents, savingCents, unlockedByOffer } = offer;
  const move = `From ${formatMoney(shownMonthlyCents)} to ${formatMoney(monthlyCents)}`;
  return (
    <ValueRow
      label={vehicleName(offer)}
      value={`+${formatMoney(savingCents)}/mo`}
      color={colors.danger}
      note={unlockedByOffer ? `${move}, which is over your limit` : move}
    />
  );
}

/** The body of the dialog before unlinking. `preview` is the server's. */
export default function UnlinkEffects({ preview, partnerName }) {
  const { offerCount, savedOffers, subscription } = preview;
  return (
    <>
      <Panel icon="trending-up" title="What changes">
        <AppText>
          {offerCount > 0
            ? `You lose ${countOf(offerCount, "driver offer")}. Cars go back to their standard price.`
            : "You'll see standard prices only."}{" "}
          We stop reading your {partnerName} account.
        </AppText>
        {savedOffers.length > 0 && (
          <>
            <DashedRule />
            <AppText variant="strong">Saved cars that go up</AppText>
          </>
        )}
        {savedOffers.map((offer) => (
          <SavedCarRise key={offer.id} offer={offer} />
        ))}
      </Panel>
      <Panel icon="lock-closed" title="What stays">
        <AppText>
          {subscription ? keptPriceText(subscription) : "Your approval and your saved cars."} You
          can link again at any time.
        </AppText>
      </Panel>
    </>
  );
}
