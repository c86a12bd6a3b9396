// Each is required when first shown, so that starting the app runs none of their code.
const SCREENS = {
  SignIn: () => require("../screens/welcome/SignInScreen"),
  PasswordReset: () => require("../screens/welcome/PasswordResetScreen"),
  Saved: () => require("../screens/shopping/SavedScreen"),
  Approval: () => require("../screens/approval/ApprovalScreen"),
  Checkout: () => require("../screens/checkout/CheckoutScreen"),
  Offers: () => require("../screens/offers/OffersScreen"),
  DriverLinkReturn: () => require("../screens/offers/DriverLinkReturnScreen"),
  Delivery: () => require("../screens/delivery/DeliveryScreen"),
  MyCar: () => require("../screens/myCar/MyCarScreen"),
  Return: () => require("../screens/myCar/ReturnScreen"),
  Payments: () => require("../screens/payments/PaymentsScreen"),
  Chat: () => require("../screens/chat/ChatScreen"),
  Profile: () => require("../screens/profile/ProfileScreen"),
  ProfileDetails: () => require("../screens/profile/ProfileDetailsScreen"),
  Notifications: () => require("../screens/profile/NotificationsScreen"),
  AccountWatchers: () => require("./AccountWatchers"),
};

export default function LaterScreen(props) {
  const Screen = SCREENS[props.route.name]().default;
  return <Screen {...props} />;
}
