import CarCard from "../../components/catalog/CarCard";
import CarGrid from "../../components/catalog/CarGrid";
import EmptyState from "../../components/EmptyState";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";
import { layout } from "../../constants/theme";
import { useSavedVehicles, useSaveToggle } from "../../hooks/catalog/savedVehicles";
import { useCurrentSubscription } from "../../hooks/subscriptions/subscriptions";
import useRefetchOnFocus from "../../hooks/useRefetchOnFocus";
import { goTo } from "../../routing/navigate";
import LossBanner from "../driver-link/LossBanner";

export default function SavedScreen() {
  const saved = useSavedVehicles();
  const { toggleSave } = useSaveToggle();
  const myVehicleId = useCurrentSubscription().data?.vehicleId;
  useRefetchOnFocus(saved);

  return (
    <Screen scroll={false} header={<PageHeader title="Saved cars" maxWidth={layout.site} />}>
      <CarGrid
        query={saved}
        header={<LossBanner />}
        renderCar={(vehicle, style) => (
          <CarCard
            saved
            vehicle={vehicle}
            unavailableLabel={vehicle.id === myVehicleId ? "Yours" : undefined}
            onToggleSave={toggleSave}
            style={style}
          />
        )}
        empty={
          <EmptyState
            icon="heart-outline"
            title="No saved cars yet"
            message="Tap the heart on a car to keep it here."
            action={{ label: "Browse cars", onPress: () => goTo("Browse") }}
          />
        }
      />
    </Screen>
  );
}
