import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { formatMoney } from "../../../rules/money";
import { vehicleName } from "../../../rules/vehicle";
import { useVehicle } from "../catalog/vehicles";

/** Adds a request for a limit that fits this car to what is being written, for the user to send. */
export default function useLimitRequest(vehicleId, setText) {
  const navigation = useNavigation();
  const car = useVehicle(vehicleId).data;
  const request =
    car &&
    `Could you raise my limit? I'd like the ${vehicleName(car)} at ${formatMoney(car.shownMonthlyCents)} a month (VIN ${car.vin}).`;

  useEffect(() => {
    if (!request) return;
    setText((typed) => (typed.includes(request) ? typed : `${typed}\n${request}`.trim()));
    navigation.setParams({ limitFor: undefined });
  }, [request, setText, navigation]);
}
