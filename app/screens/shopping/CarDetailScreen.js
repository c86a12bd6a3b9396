import { useEffect } from "react";
import { vehicleName } from "../../../rules/vehicle";
import CarCosts from "../../components/carDetail/CarCosts";
import CarTerms from "../../components/carDetail/CarTerms";
import CarTitle from "../../components/carDetail/CarTitle";
import PhoneLayout from "../../components/carDetail/PhoneLayout";
import SimilarCars from "../../components/carDetail/SimilarCars";
import Specs, { FactStrip } from "../../components/carDetail/Specs";
import StartAction from "../../components/carDetail/StartAction";
import WideLayout from "../../components/carDetail/WideLayout";
import SaveButton from "../../components/cars/SaveButton";
import EmptyState from "../../components/EmptyState";
import LastUpdated from "../../components/LastUpdated";
import LossBanner from "../../components/offers/LossBanner";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import useCarDetail from "../../hooks/catalog/useCarDetail";
import useSaveToggle from "../../hooks/catalog/useSaveToggle";
import useStartCar from "../../hooks/checkout/useStartCar";
import useSettings from "../../hooks/useSettings";
import useWide from "../../hooks/useWide";
import { goTo } from "../../navigation/navigate";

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
