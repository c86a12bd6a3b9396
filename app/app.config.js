import { withEntitlementsPlist } from "expo/config-plugins.js";
import { colors } from "./constants/theme.js";

const APP_ID = "com.example.carsubscription";
const CAMERA = "The camera scans your driver's license and takes photos for support.";
const PHOTOS = "Choose a photo of your driver's license, or one to send to support.";
const LOCATION = "Your location suggests the nearest city and tells roadside help where you are.";
// expo-location links CoreMotion, and the App Store rejects an upload that gives no purpose for it.
const MOTION = "This app never reads your motion or fitness activity.";

// expo-notifications always adds the push entitlement, which a free Apple ID cannot sign. Our
// notifications are all local.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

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
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: colors.accent },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    // First, because the plugins' changes are made in reverse order.
    withoutPush,
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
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
        motionUsagePermission: MOTION,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey }],
  ],
};
