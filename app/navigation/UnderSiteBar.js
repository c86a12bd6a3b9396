import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import EachWidth from "../components/EachWidth";
import useWide from "../hooks/device/useWide";
import { useHasDriverOffers } from "../hooks/driver-link/offers";
import { useStanding } from "../hooks/subscriptions/subscriptions";
import { goTo } from "../routing/navigate";
import { TAB_NAMES } from "../routing/routes";
import describeTab, { withoutOffers } from "./describeTab";
import SiteBar from "./SiteBar";

function Bar() {
  const insets = useSafeAreaInsets();
  const unreadReplies = useStanding().data?.unreadReplies;
  const hasOffers = useHasDriverOffers();
  if (!useWide()) return null;
  const tabs = TAB_NAMES.map((name) =>
    describeTab(name, { current: name === "Browse", unreadReplies, onPress: () => goTo(name) }),
  );
  return <SiteBar tabs={hasOffers ? tabs : withoutOffers(tabs)} insets={insets} />;
}

/** A page that keeps the site's bar on wide screens, where its header is then laid out as a tab's. */
export default function UnderSiteBar({ children }) {
  return (
    <>
      <EachWidth>
        <Bar />
      </EachWidth>
      <BottomTabBarHeightContext value={useWide() ? 0 : undefined}>
        {children}
      </BottomTabBarHeightContext>
    </>
  );
}
