// Every screen's URL and title. `tab` puts it in the tab bar, with its idle and current icons.
// `account` is what a guest is told in its place. `siteBar` keeps the tabs over it on wide screens.
export const ROUTES = {
  Browse: { path: "cars", title: "Browse", tab: ["search-outline", "search"] },
  Offers: { path: "offers", title: "Offers", tab: ["pricetag-outline", "pricetag"] },
  MyCar: {
    path: "my-car",
    title: "My Car",
    tab: ["car-sport", "car-sport"],
    raised: true,
    account: "Your car, its payments and roadside help live here.",
  },
  Chat: {
    path: "chat",
    title: "Chat",
    tab: ["chatbubble-outline", "chatbubble"],
    account: "Ask us anything. A person from our team answers.",
  },
  Profile: {
    path: "profile",
    title: "Profile",
    tab: ["person-outline", "person"],
    account: "Your details, license and settings live here.",
  },
  Welcome: { path: "welcome", title: "Cars by the month" },
  SignIn: { path: "sign-in", title: "Sign in" },
  PasswordReset: { path: "reset-password", title: "Reset password" },
  Market: { path: "market", title: "Choose your city" },
  CarDetail: { path: "cars/:vehicleId", title: "Car", idParam: "vehicleId", siteBar: true },
  Saved: {
    path: "saved",
    title: "Saved cars",
    account: "Keep a shortlist of the cars you like.",
    siteBar: true,
  },
  Terms: { path: "terms", title: "Terms" },
  Privacy: { path: "privacy", title: "Privacy" },
  Approval: { path: "approval", title: "Get approved", account: "Then scan your license." },
  Checkout: {
    path: "checkout/:subscriptionId",
    title: "Checkout",
    idParam: "subscriptionId",
    account: "Then pick up where you left off.",
  },
  Delivery: {
    path: "delivery/:subscriptionId",
    title: "Get your car",
    account: "Then arrange your pickup or delivery.",
  },
  Return: { path: "return", title: "Return your car", account: "Then choose your return date." },
  Payments: { path: "payments", title: "Payments", account: "Then see your charges." },
  DriverLinkReturn: {
    path: "driver-link/return",
    title: "Link your driver account",
    account: "Then finish linking.",
  },
  ProfileDetails: {
    path: "profile/details",
    title: "Personal details",
    account: "Then edit your details.",
  },
  Notifications: {
    path: "notifications",
    title: "Notifications",
    account: "Then read your updates.",
  },
  NotFound: { path: "*", title: "Page not found" },
};

export const TAB_NAMES = Object.keys(ROUTES).filter((name) => ROUTES[name].tab);

export const PAGE_NAMES = Object.keys(ROUTES).filter((name) => !ROUTES[name].tab);
