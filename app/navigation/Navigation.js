import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { colors } from "../constants/theme";
import useReducedMotion from "../hooks/device/useReducedMotion";
import { useSettings } from "../hooks/settings";
import { navigationRef } from "../routing/navigate";
import { PAGE_NAMES } from "../routing/routes";
import { pageTitle } from "../routing/titles";
import { useDeviceMarket } from "../stores/market";
import { useSession } from "../stores/session";
import linking from "./linking";
import { screenProps } from "./screenProps";
import Tabs from "./Tabs";
import usePreload from "./usePreload";

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const Stack = createStackNavigator();

const isNewcomer = () => !useSession.getState().userId && !useDeviceMarket.getState().marketId;

export default function Navigation({ initialState, onReady }) {
  const still = useReducedMotion();
  const operatorName = useSettings()?.operatorName;
  usePreload();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={THEME}
      initialState={initialState}
      documentTitle={{ formatter: (options) => pageTitle(options?.title, operatorName) }}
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
