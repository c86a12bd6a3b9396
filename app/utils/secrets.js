export {
  deleteItemAsync as deleteSecret,
  getItemAsync as readSecret,
  setItemAsync as writeSecret,
} from "expo-secure-store";

/** Only a browser has other tabs that can change a secret. */
export const watchSecret = () => () => {};
