// Every kind of notification, and the screen of the app where it can be acted on.
export const NOTIFICATION_SCREENS = {
  bill_waived: "Payments",
  car_active: "MyCar",
  car_ready: "MyCar",
  car_returned: "MyCar",
  chat_reply: "Chat",
  dispute_closed: "Payments",
  driver_link_lapsed: "Offers",
  driver_link_restored: "Offers",
  driver_link_revoked: "Offers",
  hold_expired: "MyCar",
  license_approved: "Approval",
  license_declined: "Approval",
  market_live: "Market",
  odometer_corrected: "MyCar",
  payment_delayed: "Payments",
  payment_failed: "Payments",
  payment_refunded: "Payments",
  payment_succeeded: "MyCar",
  refund_failed: "Payments",
  refund_pending: "Payments",
  refund_requested: "Payments",
  return_extended: "MyCar",
  return_overdue: "MyCar",
  service_cancelled: "MyCar",
  subscription_cancelled: "MyCar",
  subscription_ended: "Payments",
  terms_changed: "MyCar",
};

/** A phone's app can be older than the server, and so meet a kind that it does not know. */
export const screenFor = (kind) => NOTIFICATION_SCREENS[kind] ?? "Notifications";
