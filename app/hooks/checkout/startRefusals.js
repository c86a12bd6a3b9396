import { formatMoney } from "../../../rules/money";
import { vehicleName } from "../../../rules/vehicle";
import { api } from "../../api";
import { goTo } from "../../routing/navigate";
import { currentUser } from "../../stores/user";
import { refreshMe } from "../accounts/me";

const NOT_NOW = { cancelLabel: "Not now" };

async function offerSwap({ dialog, error, choice }) {
  const { subscriptionId, replaceable } = error.extras;
  if (!replaceable) {
    const question = { title: "You already have a car", confirmLabel: "Go to My Car", ...NOT_NOW };
    if (await dialog.confirm({ icon: "car-sport", message: error.message, ...question })) {
      goTo("MyCar");
    }
    return null;
  }
  const held = await api.getSubscription(subscriptionId);
  const signature = held.signedAt ? " and your signature on it" : "";
  const agreed = await dialog.confirm({
    icon: "swap-horizontal",
    title: "Switch to this car?",
    message: `You'll give up your hold on the ${vehicleName(held.vehicle)}${signature}. If this car can't be held, you keep that one.`,
    confirmLabel: "Switch cars",
    cancelLabel: "Keep my hold",
  });
  return agreed ? { ...choice, replace: true } : null;
}

const AMOUNTS = { monthlyCents: "Monthly", upfrontCents: "Upfront" };

const changeText = (seen, now) =>
  seen === now ? `Still ${formatMoney(now)}` : `Was ${formatMoney(seen)}, now ${formatMoney(now)}`;

async function keepHold(dialog, choice, heldCents) {
  await refreshMe();
  const why = currentUser()?.driverLinked ? "That offer has changed" : "Your driver link has ended";
  await dialog.alert({
    icon: "lock-closed",
    title: "You keep your hold",
    message: `${why}, so ${formatMoney(choice.monthlyCents)} a month is no longer on offer. Your hold stays as it was, at ${formatMoney(heldCents)} a month.`,
  });
}

async function offerNewPrice({ dialog, error, choice, heldCents }) {
  const { upfrontCents, monthlyCents, priceBasis, overLimitCents } = error.extras;
  // A restart that saves nothing would only cost the signature.
  if (monthlyCents >= heldCents) return keepHold(dialog, choice, heldCents);
  const news = {
    icon: "pricetag-outline",
    title: "The price has changed",
    facts: Object.entries(AMOUNTS).map(([field, label]) => ({
      label,
      value: changeText(choice[field], error.extras[field]),
    })),
  };
  const price = priceBasis === "driver" ? "driver" : "standard";
  if (overLimitCents > 0) {
    const message = `The ${price} price is ${formatMoney(overLimitCents)} a month over your limit, so we haven't held it.`;
    await dialog.alert({ ...news, message });
    return null;
  }
  const agreed = await dialog.confirm({
    ...news,
    message: `This is today's ${price} price. We hold the car only if you agree to it.`,
    confirmLabel: `Start at ${formatMoney(monthlyCents)}/mo`,
    ...NOT_NOW,
  });
  return agreed ? { ...choice, upfrontCents, monthlyCents } : null;
}

/** Offers a new scan, from which the user comes back to this car. */
export async function offerScan(dialog, { message }, vehicleId) {
  const agreed = await dialog.confirm({
    icon: "id-card-outline",
    title: "We need a valid license",
    message,
    confirmLabel: "Scan a license",
    ...NOT_NOW,
  });
  if (agreed) goTo("Approval", { vehicleId });
}

async function offerPayments({ dialog, error: { message } }) {
  const question = { title: "You have an unpaid bill", confirmLabel: "Go to Payments", ...NOT_NOW };
  if (await dialog.confirm({ icon: "card-outline", message, ...question })) goTo("Payments");
}

const explain =
  (icon, title) =>
  async ({ dialog, error }) => {
    await dialog.alert({ icon, title, message: error.message });
  };

/** What to do about each refusal of Start. One that answers a new choice asks for another try. */
export const START_REFUSALS = {
  not_approved: ({ choice: { vehicleId } }) => goTo("Approval", { vehicleId }),
  license_expired: ({ dialog, error, choice }) => offerScan(dialog, error, choice.vehicleId),
  subscription_open: offerSwap,
  balance_due: offerPayments,
  price_changed: offerNewPrice,
  vehicle_unavailable: explain("car-sport-outline", "This car was just taken"),
  over_limit: explain("wallet-outline", "This car is over your limit"),
};
