import { useEffect } from "react";
import { vehicleName } from "../../../rules/vehicle";
import CarPage from "../../components/catalog/CarPage";
import CarTitle from "../../components/catalog/CarTitle";
import LimitNote from "../../components/catalog/LimitNote";
import SaveButton from "../../components/catalog/SaveButton";
import SimilarCars from "../../components/catalog/SimilarCars";
import StartAction from "../../components/catalog/StartAction";
import EachWidth from "../../components/EachWidth";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import LastUpdated from "../../components/LastUpdated";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { colors } from "../../constants/theme";
import { useDialog } from "../../context/DialogContext";
import { useBrowseBehind } from "../../hooks/catalog/browse";
import { useSaveToggle } from "../../hooks/catalog/savedVehicles";
import { useCarDetail } from "../../hooks/catalog/vehicles";
import { useStartCar } from "../../hooks/checkout/holds";
import { useSettings } from "../../hooks/settings";
import { goTo, pathTo } from "../../routing/navigate";
import shareLink from "../../utils/shareLink";
import { formatWeekday } from "../../utils/times";
import LossBanner from "../driver-link/LossBanner";

export default function CarDetailScreen({ navigation, route }) {
  const { query, vehicle, market, pickup, missing, subscription, status, similar } = useCarDetail(
    route.params.vehicleId,
  );
  const { start, starting } = useStartCar();
  const { savedIds, toggleSave } = useSaveToggle();
  const settings = useSettings();
  const dialog = useDialog();
  useBrowseBehind({ navigation, route }, vehicle?.marketId);
  const name = vehicle && vehicleName(vehicle);

  useEffect(() => {
    if (name) navigation.setOptions({ title: name });
  }, [name, navigation]);

  if (!vehicle) {
    return (
      <Screen header={<PageHeader title="Car" />}>
        {missing ? (
          <EmptyState
            icon="car-sport-outline"
            title="We couldn't find this car"
            message="The link may be old or incomplete."
            action={{ label: "Browse cars", onPress: () => goTo("Browse") }}
          />
        ) : (
          <QueryState query={query} />
        )}
      </Screen>
    );
  }

  async function handleShare() {
    const news = await shareLink(name, pathTo("CarDetail", { vehicleId: vehicle.id }));
    if (news) dialog.alert({ icon: "link-outline", ...news });
  }

  return (
    <EachWidth>
      <CarPage
        name={name}
        vehicle={vehicle}
        settings={settings}
        onRefresh={query.refetch}
        buttons={
          <>
            <IconButton
              icon="share-outline"
              label="Share"
              fill={colors.card}
              onPress={handleShare}
            />
            <SaveButton
              name={name}
              saved={savedIds.has(vehicle.id)}
              onPress={() => toggleSave(vehicle)}
            />
          </>
        }
        summary={
          <>
            <CarTitle
              name={name}
              vehicle={vehicle}
              city={market?.name}
              pickup={pickup && `${formatWeekday(pickup.day)}, ${pickup.time}`}
            />
            <LastUpdated query={query} />
            <LossBanner />
            <LimitNote
              vehicle={vehicle}
              status={status}
              usualLimitCents={settings?.approvalLimitCents}
            />
          </>
        }
        similar={<SimilarCars cars={similar} />}
        action={
          <StartAction
            vehicle={vehicle}
            subscription={subscription}
            status={status}
            starting={starting}
            onStart={() => start(vehicle)}
          />
        }
      />
    </EachWidth>
  );
}
