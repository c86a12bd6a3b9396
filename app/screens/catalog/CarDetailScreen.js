import { useEffect } from "react";
import { vehicleName } from "../../../rules/vehicle";
import CarCosts from "../../components/catalog/CarCosts";
import CarTerms from "../../components/catalog/CarTerms";
import CarTitle from "../../components/catalog/CarTitle";
import PhoneLayout from "../../components/catalog/PhoneLayout";
import SaveButton from "../../components/catalog/SaveButton";
import SimilarCars from "../../components/catalog/SimilarCars";
import Specs, { FactStrip } from "../../components/catalog/Specs";
import StartAction from "../../components/catalog/StartAction";
import WideLayout from "../../components/catalog/WideLayout";
import EmptyState from "../../components/EmptyState";
import LastUpdated from "../../components/LastUpdated";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useSaveToggle } from "../../hooks/catalog/savedVehicles";
import { useCarDetail } from "../../hooks/catalog/vehicles";
import { useStartCar } from "../../hooks/checkout/holds";
import useWide from "../../hooks/device/useWide";
import { useSettings } from "../../hooks/settings";
import { goTo } from "../../routing/navigate";
import LossBanner from "../driver-link/LossBanner";

const EQUAL_COLUMN = { flex: 1 };

export default function CarDetailScreen({ navigation, route }) {
  const { query, vehicle, missing, subscription, status, similar } = useCarDetail(
    route.params.vehicleId,
  );
  const { start, starting } = useStartCar();
  const { savedIds, toggleSave } = useSaveToggle();
  const mileageAllowance = useSettings()?.mileageAllowance;
  const wide = useWide();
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

  const Layout = wide ? WideLayout : PhoneLayout;
  const sectionStyle = wide && EQUAL_COLUMN;
  return (
    <Layout
      name={name}
      photos={vehicle.photos}
      onRefresh={query.refetch}
      save={
        <SaveButton
          name={name}
          saved={savedIds.has(vehicle.id)}
          onPress={() => toggleSave(vehicle)}
        />
      }
      summary={
        <>
          <CarTitle name={name} vehicle={vehicle} />
          <LastUpdated query={query} />
          <LossBanner />
        </>
      }
      facts={<FactStrip vehicle={vehicle} />}
      similar={<SimilarCars cars={similar} />}
      costs={<CarCosts vehicle={vehicle} />}
      details={
        <>
          <CarTerms
            lot={vehicle.lot}
            mileageAllowance={mileageAllowance}
            sectionStyle={sectionStyle}
          />
          <Specs vehicle={vehicle} style={sectionStyle} />
        </>
      }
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
  );
}
