// Each is required when first shown, so that starting the app runs none of their code.
const SCREENS = {
  SignIn: () => require("../screens/accounts/SignInScreen"),
  PasswordReset: () => require("../screens/accounts/PasswordResetScreen"),
  Saved: () => require("../screens/catalog/SavedScreen"),
  Approval: () => require("../screens/approval/ApprovalScreen"),
  Checkout: () => require("../screens/checkout/CheckoutScreen"),
  Offers: () => require("../screens/driver-link/OffersScreen"),
  DriverLinkReturn: () => require("../screens/driver-link/DriverLinkReturnScreen"),
  Delivery: () => require("../screens/appointments/DeliveryScreen"),
  MyCar: () => require("../screens/subscriptions/MyCarScreen"),
  Return: () => require("../screens/handover/ReturnScreen"),
  Payments: () => require("../screens/payments/PaymentsScreen"),
  Chat: () => require("../screens/chat/ChatScreen"),
  Profile: () => require("../screens/accounts/ProfileScreen"),
  ProfileDetails: () => require("../screens/accounts/ProfileDetailsScreen"),
  Notifications: () => require("../screens/notifications/NotificationsScreen"),
  AccountWatchers: () => require("./AccountWatchers"),
};

export default function LaterScreen(props) {
  const Screen = SCREENS[props.route.name]().default;
  return <Screen {...props} />;
}
