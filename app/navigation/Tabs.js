import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DRIVING_STATES } from "../../rules/subscription-states";
import EachWidth from "../components/EachWidth";
import useWide from "../hooks/device/useWide";
import { useHasDriverOffers } from "../hooks/driver-link/offers";
import { useStanding } from "../hooks/subscriptions/subscriptions";
import { TAB_NAMES } from "../routing/routes";
import describeTab, { withoutOffers } from "./describeTab";
import { screenProps } from "./screenProps";
import SiteBar from "./SiteBar";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

const describeTabs = ({ state, navigation }, unreadReplies) =>
  state.routes.map(({ key, name, params }, index) => {
    const current = index === state.index;
    function onPress() {
      navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
      if (!current) navigation.navigate(name, params);
    }
    return describeTab(name, { current, unreadReplies, onPress });
  });

const Bar = (props) => (useWide() ? <SiteBar {...props} /> : <TabBar {...props} />);

export default function Tabs() {
  const wide = useWide();
  const { subscription, unreadReplies } = useStanding().data ?? {};
  const shown = useHasDriverOffers() ? (tabs) => tabs : withoutOffers;
  const driving = DRIVING_STATES.includes(subscription?.state);
  return (
    <Tab.Navigator
      initialRouteName={driving ? "MyCar" : "Browse"}
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: wide ? "top" : "bottom" }}
      tabBar={(props) => (
        <EachWidth>
          <Bar tabs={shown(describeTabs(props, unreadReplies))} insets={props.insets} />
        </EachWidth>
      )}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} {...screenProps(name)} />
      ))}
    </Tab.Navigator>
  );
}
