// Stand-ins for what only a phone has. A test steers one through its jest.fn().
require("react-native-gesture-handler/jestSetup");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// Only the carousel needs Reanimated, and the gesture handler does without it.
jest.mock("react-native-reanimated", () => ({}));
jest.mock("react-native-reanimated-carousel", () => ({ Carousel: "Carousel" }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));

jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => secrets.set(key, value),
    deleteItemAsync: async (key) => secrets.delete(key),
  };
});
jest.mock("expo-font", () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-linking", () => ({
  createURL: (path) => `carsubscription://${path.replace(/^\//, "")}`,
  parse: (url) => ({ queryParams: Object.fromEntries(new URL(url).searchParams) }),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock("expo-web-browser", () => ({
  openBrowserAsync: jest.fn(async () => ({ type: "opened" })),
  openAuthSessionAsync: jest.fn(async () => ({ type: "cancel" })),
}));
jest.mock("expo-location", () => ({
  Accuracy: { Low: 2, Balanced: 3, High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, status: "denied" })),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock("expo-camera", () => {
  const { createElement, useImperativeHandle } = require("react");
  let shots = 0;
  const takePictureAsync = async () => ({ uri: `shot-${(shots += 1)}.jpg` });
  return {
    nextShot: () => `shot-${shots + 1}.jpg`,
    Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync }));
      return createElement("CameraView", props);
    },
  };
});
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
// A shrunk photo keeps the address of its original.
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(uri) {
      const image = { width: 4000, height: 3000, saveAsync: async () => ({ uri }), release() {} };
      const context = { renderAsync: async () => image, resize: () => context, release() {} };
      return context;
    },
  },
}));
jest.mock("expo-file-system", () => {
  const files = new Set();
  class File {
    constructor(...parts) {
      this.uri = parts.join("/");
      this.exists = files.has(this.uri);
    }
    copy = async ({ uri }) => files.add(uri);
    delete = () => files.delete(this.uri);
  }
  return { File, Paths: { document: "documents" } };
});
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(async () => "alert"),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock("../api/client", () => ({ createClient: require("../api/fake").createFakeClient }));
// React Navigation's stack and react-native-modal still call InteractionManager, whose handles now
// do nothing. The tests run the real one, and hide only this warning.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => ({
  __esModule: true,
  default: (key, message) => key === "interaction-manager-deprecated" || console.warn(message),
}));
