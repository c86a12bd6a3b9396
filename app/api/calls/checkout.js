import { HOLD_STATES } from "../../../rules/subscription-states.js";
import { orLookUp } from "./orLookUp.js";
import { path } from "./path.js";

const holds =
  ({ vehicleId, monthlyCents }) =>
  (open) =>
    HOLD_STATES.includes(open.state) &&
    open.vehicleId === vehicleId &&
    open.monthlyCents === (monthlyCents ?? open.monthlyCents);

export default ({ get, post, remove }) => {
  const getStanding = () => get("/standing");
  const getOpen = async () => (await getStanding()).subscription;
  const getSubscription = (id) => get(path`/subscriptions/${id}`);
  const change = (id, write, shows) => orLookUp(write, () => getSubscription(id), shows);

  return {
    getStanding,
    startSubscription: (choice) => orLookUp(post("/subscriptions", choice), getOpen, holds(choice)),
    listSubscriptions: (page) => get("/subscriptions", page),
    getSubscription,
    cancelSubscription: (id) =>
      change(id, post(path`/subscriptions/${id}/cancel`), ({ state }) => state === "cancelled"),
    getContract: (id) => get(path`/subscriptions/${id}/contract`),
    createContractLink: (id) => post(path`/subscriptions/${id}/contract-link`),
    signContract: (id, signature) =>
      change(id, post(path`/subscriptions/${id}/signature`, signature), ({ signedAt }) => signedAt),
    createPaymentIntent: (id) => post(path`/subscriptions/${id}/payment-intent`),
    getPayment: (id) => get(path`/payments/${id}`),
    giveNotice: (id, returnDate) =>
      change(
        id,
        post(path`/subscriptions/${id}/return`, { returnDate }),
        (now) => now.returnDate === returnDate,
      ),
    cancelNotice: (id) =>
      change(id, remove(path`/subscriptions/${id}/return`), ({ state }) => state === "active"),
  };
};
