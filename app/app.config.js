import { colors } from "./constants/theme.js";

const APP_ID = "com.example.carsubscription";
const CAMERA = "The camera scans your driver's license and takes photos for support.";
const PHOTOS = "Choose a photo of your driver's license, or one to send to support.";
const LOCATION = "Your location suggests the nearest city and tells roadside help where you are.";

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

export default {
  name: process.env.OPERATOR_NAME?.trim() || "Car Subscription",
  slug: "car-subscription",
  version: "0.2.0",
  scheme: "carsubscription",
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: colors.accent },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/mark.png", imageWidth: 240, backgroundColor: colors.accent },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-notifications",
    "expo-web-browser",
    [
      "expo-camera",
      { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      { photosPermission: PHOTOS, cameraPermission: CAMERA, microphonePermission: false },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey }],
  ],
};
