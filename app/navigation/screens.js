import WelcomeScreen from "../screens/accounts/WelcomeScreen";
import BrowseScreen from "../screens/catalog/BrowseScreen";
import CarDetailScreen from "../screens/catalog/CarDetailScreen";
import MarketScreen from "../screens/catalog/MarketScreen";
import NotFoundScreen from "../screens/home/NotFoundScreen";
import PrivacyScreen from "../screens/legal/PrivacyScreen";
import TermsScreen from "../screens/legal/TermsScreen";

/** What a guest needs to look at cars: the website's first download. */
export const FIRST_SCREENS = {
  Welcome: WelcomeScreen,
  Market: MarketScreen,
  Browse: BrowseScreen,
  CarDetail: CarDetailScreen,
  Terms: TermsScreen,
  Privacy: PrivacyScreen,
  NotFound: NotFoundScreen,
};

/** All the others in one download, because Metro moves whatever two share into the first. */
export const loadLaterScreens = () => import("./LaterScreen");
