import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DRIVING_STATES } from "../../rules/subscription-states";
import useWide from "../hooks/device/useWide";
import { useCurrentSubscription } from "../hooks/subscriptions/subscriptions";
import { ROUTES, TAB_NAMES } from "../routing/routes";
import { screenProps } from "./screenProps";
import SiteBar from "./SiteBar";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

const describeTabs = ({ state, navigation }) =>
  state.routes.map(({ key, name, params }, index) => {
    const { title, tab, raised } = ROUTES[name];
    const current = index === state.index;
    function onPress() {
      navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
      if (!current) navigation.navigate(name, params);
    }
    const control = { role: "tab", label: title, "aria-selected": current, onPress };
    return { title, icon: tab[Number(current)], raised, current, control };
  });

export default function Tabs() {
  const wide = useWide();
  const driving = DRIVING_STATES.includes(useCurrentSubscription().data?.state);
  const Bar = wide ? SiteBar : TabBar;
  return (
    <Tab.Navigator
      initialRouteName={driving ? "MyCar" : "Browse"}
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: wide ? "top" : "bottom" }}
      tabBar={(props) => <Bar tabs={describeTabs(props)} insets={props.insets} />}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} {...screenProps(name)} />
      ))}
    </Tab.Navigator>
  );
}
