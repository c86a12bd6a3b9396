import { CommonActions } from "@react-navigation/native";
import { navigationRef, resetTo } from "../../routing/navigate";
import { useDeviceMarket } from "../../stores/market";
import { isDriving } from "../subscriptions/subscriptions";

const SIGN_IN_PAGES = ["Welcome", "SignIn", "PasswordReset"];

/** Returns to whatever asked for an account. From Welcome it goes home, or first to a city. */
export default async function leaveSignIn(user) {
  const { routes } = navigationRef.getRootState();
  const first = routes.findIndex(({ name }) => SIGN_IN_PAGES.includes(name));
  if (first === -1) return;
  if (first > 0 && routes[first].name !== "Welcome") {
    const index = first - 1;
    navigationRef.dispatch((state) =>
      CommonActions.reset({ ...state, index, routes: state.routes.slice(0, first) }),
    );
  } else if (await isDriving()) {
    resetTo("MyCar");
  } else {
    resetTo((user.marketId ?? useDeviceMarket.getState().marketId) ? "Browse" : "Market");
  }
}
