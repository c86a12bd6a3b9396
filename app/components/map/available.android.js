import Constants from "expo-constants";

// Google's map crashes the app when it was built without a key.
export const MAP_AVAILABLE = Constants.expoConfig?.extra?.hasAndroidMapKey === true;
