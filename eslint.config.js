import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

// A feature may import only from the layers before its own.
const FEATURE_LAYERS = [
  ["accounts", "audit"],
  ["notifications", "uploads"],
  ["catalog", "approval", "payments"],
  ["subscriptions"],
  ["promotions"],
  ["driver-link", "contracts", "billing", "appointments", "roadside", "chat"],
  ["overview"],
  ["checkout", "fleet", "handover"],
  ["settlement", "account-deletion", "desk"],
];
// The same for the app's folders. Pieces take props, so of the hooks they get only the device's.
const APP_LAYERS = {
  constants: [],
  utils: ["constants"],
  stores: ["constants", "utils"],
  routing: ["constants", "utils"],
  api: ["constants", "utils", "stores"],
  hooks: ["constants", "utils", "stores", "routing", "api", "context"],
  components: ["constants", "utils", "stores/connection", "routing", "context", "hooks/device"],
  context: ["stores", "components"],
  screens: ["constants", "utils", "stores", "routing", "context", "hooks", "components"],
  navigation: ["constants", "stores", "routing", "hooks", "components", "screens"],
  site: ["constants", "utils", "stores", "routing", "api", "hooks", "navigation"],
};
const TESTS = ["**/*.test.{js,jsx}", "**/testing/**"];
const NO_DEMO = { regex: "(^|/)demo/", message: "Production never loads demo/." };

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

const layerRules = FEATURE_LAYERS.flatMap((layer, depth) =>
  layer.map((feature) =>
    forbidImports([`server/features/${feature}/**`], NO_DEMO, {
      regex: `^(\\.\\./)+(${FEATURE_LAYERS.slice(depth).flat().join("|")})/`,
      message: "A feature imports only from lower layers.",
    }),
  ),
);

const appRules = Object.entries(APP_LAYERS).map(([folder, allowed]) =>
  forbidImports([`app/${folder}/**`], {
    regex: `^(\\.\\./)+(?!${[folder, ...allowed].join("|")})(${Object.keys(APP_LAYERS).join("|")})(/|$)`,
    message: `${folder}/ imports only from: ${allowed.join(", ")}.`,
  }),
);

export default [
  { ignores: ["**/dist/", "data/", "artifacts/", "app/.expo/", "app/ios/", "app/android/"] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["e2e/**", "bench/**", "**/*.browser.js"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["app/**/*.js", "console/**/*.{js,jsx}"],
    plugins: { react, "react-hooks": reactHooks },
    languageOptions: {
      globals: { ...globals.browser, __DEV__: "readonly" },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    settings: { react: { version: "detect" } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      "react/prop-types": "off",
      "react/no-unescaped-entities": "off",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: ["app/**/*.js", "console/**/*.{js,jsx}"],
    ignores: ["app/constants/**", "app/scripts/**", ...TESTS],
    rules: {
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]",
          message: "Colours come from app/constants/theme.js.",
        },
      ],
    },
  },
  {
    files: ["app/**/*.js"],
    ignores: ["app/api/client.js", "app/scripts/**", ...TESTS],
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "fetch", message: "Only the client calls fetch." },
      ],
    },
  },
  { files: ["app/**/*.test.js", "app/testing/**"], languageOptions: { globals: globals.jest } },
  forbidImports(["rules/**"], { regex: "^(\\.\\./|node:)", message: "Rules are pure." }),
  forbidImports(["server/**"], NO_DEMO),
  forbidImports(["server/{db,http,providers}/**"], NO_DEMO, {
    regex: "/features[/.]",
    message: "What features stand on imports none of them.",
  }),
  ...layerRules,
  ...appRules,
];
