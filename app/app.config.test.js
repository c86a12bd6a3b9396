import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { Platform } from "react-native";

const inApp = (args, env) =>
  execFileSync(process.execPath, args, {
    cwd: __dirname,
    encoding: "utf8",
    stdio: "pipe",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });

const EXPO = require.resolve("expo/bin/cli");
const { ios, android } = JSON.parse(inApp([EXPO, "config", "--type", "introspect", "--json"]))
  ._internal.modResults;

if (Platform.OS === "ios") {
  test("the app has a scene manifest, without which iOS 27 ends it at launch", () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
    });
  });

  test("each sensitive API that is linked has a purpose in our own words", () => {
    const purposes = Object.entries(ios.infoPlist).filter(([key]) => /UsageDescription$/.test(key));
    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/license/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/license/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/roadside/),
      NSMotionUsageDescription: expect.stringMatching(/never/),
    });
  });

  test("it asks for no entitlement or background mode, so a free Apple ID can sign it", () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });
} else {
  test("the manifest asks for only the permissions that the app uses", () => {
    const asked = android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    expect(asked.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });
}

test("a release bundle without the server's address fails", () => {
  const args = [EXPO, "export:embed", "--platform", Platform.OS, "--dev", "false"];
  // Expo deletes whatever is at the output's path before it bundles.
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "car-subscription-"));
  const output = ["--entry-file", "index.js", "--bundle-output", path.join(folder, "bundle.js")];
  const env = { EXPO_PUBLIC_API_URL: "", EXPO_NO_DOTENV: "1", NODE_ENV: "production" };
  expect(() => inApp([...args, ...output], env)).toThrow(/needs EXPO_PUBLIC_API_URL/);
  fs.rmSync(folder, { recursive: true });
});
