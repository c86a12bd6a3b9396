import { vehicleName } from "../../../rules/vehicle";
import Button from "../../components/Button";
import CarCard from "../../components/cars/CarCard";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import useVehicle from "../../hooks/catalog/useVehicle";
import useStartCar from "../../hooks/checkout/useStartCar";

export default function CarDetailScreen({ route }) {
  const query = useVehicle(route.params.vehicleId);
  const { start, starting } = useStartCar();
  return (
    <Screen
      header={<PageHeader title={query.data ? vehicleName(query.data) : "Car"} />}
      footer={
        query.data && <Button label="Start" busy={starting} onPress={() => start(query.data)} />
      }
    >
      <QueryState query={query}>{(vehicle) => <CarCard vehicle={vehicle} />}</QueryState>
    </Screen>
  );
}
