import { path } from "./path.js";

export default ({ get, post, remove }) => ({
  listSlots: (query) => get("/slots", query),
  bookAppointment: (appointment) => post("/appointments", appointment),
  cancelAppointment: (id) => remove(path`/appointments/${id}`),
  getReturnQuote: (id, returnDate) => get(path`/subscriptions/${id}/return-quote`, { returnDate }),
  requestRoadside: (request) => post("/roadside", request),
  listPayments: (page) => get("/payments", page),
  payBalance: () => post("/billing/pay"),
  createBillPaymentIntent: () => post("/billing/payment-intent"),
  createMethodSetup: () => post("/payment-method-setups"),
  getMethodSetup: (id) => get(path`/payment-method-setups/${id}`),
  listChat: (page) => get("/chat", page),
  sendChat: (message) => post("/chat", message),
  markChatRead: () => post("/chat/read"),
  listNotifications: (page) => get("/notifications", page),
  markNotificationsRead: () => post("/notifications/read"),
});
