export const APPOINTMENT_KINDS = {
  pickup: { title: "Pickup", icon: "location-outline", action: "Book pickup" },
  delivery: { title: "Delivery", icon: "home-outline", action: "Book delivery" },
  maintenance: { title: "Maintenance", icon: "construct-outline", action: "Book service" },
  return: { title: "Drop-off", icon: "arrow-undo-outline", action: "Book drop-off" },
};

export const appointmentOf = ({ appointments }, ...kinds) =>
  appointments.find(({ kind }) => kinds.includes(kind));

export const handoverOf = (subscription) => appointmentOf(subscription, "pickup", "delivery");

/** The state, or "ready": a mark that an agent sets on a scheduled subscription. */
export const statusOf = ({ state, readyAt }) =>
  state === "scheduled" && readyAt ? "ready" : state;

export const joinAddress = ({ street, city, zip }) =>
  `${street.trim()}, ${city.trim()} ${zip.match(/\d{5}/)}`;

export function splitAddress(address = "") {
  const [, street = address, city = "", zip = ""] = /^(.*), (.*) (\d{5})$/.exec(address) ?? [];
  return { street, city, zip };
}
