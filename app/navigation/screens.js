import BrowseScreen from "../screens/shopping/BrowseScreen";
import CarDetailScreen from "../screens/shopping/CarDetailScreen";
import MarketScreen from "../screens/welcome/MarketScreen";
import WelcomeScreen from "../screens/welcome/WelcomeScreen";

/** What a guest needs to look at cars: the website's first download. */
export const FIRST_SCREENS = {
  Welcome: WelcomeScreen,
  Market: MarketScreen,
  Browse: BrowseScreen,
  CarDetail: CarDetailScreen,
};

/** All the others in one download, because Metro moves whatever two share into the first. */
export const loadLaterScreens = () => import("./LaterScreen");
