// A notification's icon and screen, by the first word of its kind.
const TOPICS = {
  payment: { icon: "card-outline", screen: "Payments" },
  chat: { icon: "chatbubble-outline", screen: "Chat" },
  license: { icon: "id-card-outline", screen: "Approval" },
  driver: { icon: "pricetag-outline", screen: "Offers" },
  waitlist: { icon: "location-outline", screen: "Market" },
  market: { icon: "location-outline", screen: "Market" },
};
const ABOUT_THE_CAR = { icon: "car-sport-outline", screen: "MyCar" };

export const topicOf = (kind) => TOPICS[kind.split("_")[0]] ?? ABOUT_THE_CAR;
