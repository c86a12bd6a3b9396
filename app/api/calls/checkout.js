import { path } from "./path.js";

export default ({ get, post }) => ({
  startSubscription: (choice) => post("/subscriptions", choice),
  listSubscriptions: (page) => get("/subscriptions", page),
  getSubscription: (id) => get(path`/subscriptions/${id}`),
  cancelSubscription: (id) => post(path`/subscriptions/${id}/cancel`),
  getContract: (id) => get(path`/subscriptions/${id}/contract`),
  createContractLink: (id) => post(path`/subscriptions/${id}/contract-link`),
  signContract: (id, signature) => post(path`/subscriptions/${id}/signature`, signature),
  createPaymentIntent: (id) => post(path`/subscriptions/${id}/payment-intent`),
  getPayment: (id) => get(path`/payments/${id}`),
});
