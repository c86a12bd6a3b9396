import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { APP_NAME } from "../constants/app";
import { colors } from "../constants/theme";
import useReducedMotion from "../hooks/device/useReducedMotion";
import { navigationRef } from "../routing/navigate";
import { PAGE_NAMES } from "../routing/routes";
import { useDeviceMarket } from "../stores/market";
import { useSession } from "../stores/session";
import linking from "./linking";
import { screenProps } from "./screenProps";
import Tabs from "./Tabs";
import usePreload from "./usePreload";

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
};

const Stack = createStackNavigator();

const isNewcomer = () => !useSession.getState().userId && !useDeviceMarket.getState().marketId;

export default function Navigation({ onReady }) {
  const still = useReducedMotion();
  usePreload();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      onReady={onReady}
    >
      <Stack.Navigator
        initialRouteName={isNewcomer() ? "Welcome" : "Tabs"}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(still && { animation: "none" }),
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {PAGE_NAMES.map((name) => (
          <Stack.Screen key={name} {...screenProps(name)} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
