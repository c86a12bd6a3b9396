import { useCallback, useEffect, useMemo, useRef } from "react";
import { asOwnCar } from "../../../rules/own-car";
import { api } from "../../api";
import { queryClient } from "../../stores/queryCache";
import { pricedKey } from "../../stores/queryKeys";
import { useSignedIn } from "../../stores/session";
import { useWithAccount } from "../accounts/session";
import { useCurrentSubscription } from "../subscriptions/subscriptions";
import useAction from "../useAction";
import { useServerQuery } from "../useServerQuery";

/** The saved cars. The one that the user holds or drives has its subscription's price. */
export function useSavedVehicles() {
  const subscription = useCurrentSubscription().data;
  return useServerQuery({
    scope: "priced",
    key: ["saved"],
    queryFn: async () => (await api.listSavedVehicles()).items,
    enabled: useSignedIn(),
    select: useCallback((cars) => cars.map((car) => asOwnCar(car, subscription)), [subscription]),
    persist: true,
  });
}

/** Shows the change at once, then lets the server's list have the last word. */
async function setSaved(vehicle, saved) {
  const queryKey = pricedKey("saved");
  const show = (included) =>
    queryClient.setQueryData(queryKey, (cars = []) => [
      ...(included ? [vehicle] : []),
      ...cars.filter(({ id }) => id !== vehicle.id),
    ]);
  await queryClient.cancelQueries({ queryKey });
  show(saved);
  try {
    await (saved ? api.saveVehicle(vehicle.id) : api.unsaveVehicle(vehicle.id));
  } catch (error) {
    show(!saved);
    throw error;
  } finally {
    queryClient.invalidateQueries({ queryKey });
  }
}

/** The ids of the saved cars, and a `toggleSave(vehicle)` that stays the same between renders. */
export function useSaveToggle() {
  const { data } = useSavedVehicles();
  const savedIds = useMemo(() => new Set(data?.map(({ id }) => id)), [data]);
  const change = useAction(setSaved, {
    tapKey: (vehicle) => vehicle.id,
    errorTitle: "Your saved cars didn't change",
    offlineMessage: "Saving a car needs a connection.",
  });
  const changeWithAccount = useWithAccount(change.run, "save");

  const latest = useRef(null);
  useEffect(() => {
    latest.current = (vehicle) => changeWithAccount(vehicle, !savedIds.has(vehicle.id));
  });

  return { savedIds, toggleSave: useCallback((vehicle) => latest.current(vehicle), []) };
}
