import BrowseScreen from "../screens/shopping/BrowseScreen";

/** In the website's first download. */
export const EAGER_SCREENS = { Browse: BrowseScreen };

/** Fetched when first opened, or once the first page has settled. */
export const LAZY_SCREENS = {
  Welcome: () => import("../screens/welcome/WelcomeScreen"),
  SignIn: () => import("../screens/welcome/SignInScreen"),
  PasswordReset: () => import("../screens/welcome/PasswordResetScreen"),
  Market: () => import("../screens/welcome/MarketScreen"),
  CarDetail: () => import("../screens/shopping/CarDetailScreen"),
  Saved: () => import("../screens/shopping/SavedScreen"),
  Approval: () => import("../screens/approval/ApprovalScreen"),
  Checkout: () => import("../screens/checkout/CheckoutScreen"),
  Offers: () => import("../screens/offers/OffersScreen"),
  DriverLinkReturn: () => import("../screens/offers/DriverLinkReturnScreen"),
  Delivery: () => import("../screens/delivery/DeliveryScreen"),
  MyCar: () => import("../screens/myCar/MyCarScreen"),
  Return: () => import("../screens/myCar/ReturnScreen"),
  Payments: () => import("../screens/payments/PaymentsScreen"),
  Chat: () => import("../screens/chat/ChatScreen"),
  Profile: () => import("../screens/profile/ProfileScreen"),
  ProfileDetails: () => import("../screens/profile/ProfileDetailsScreen"),
  Notifications: () => import("../screens/profile/NotificationsScreen"),
};
