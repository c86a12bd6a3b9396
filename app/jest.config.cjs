const SCRIPTS = "\\.[jt]sx?$";
// Babel is most of a first run, and Node runs these as they are.
const COMPILED = [
  "/lib/commonjs/.*\\.js$",
  "/Libraries/Renderer/implementations/",
  "/expo/virtual/streams",
];

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...settings } = preset;
  const [, babelOptions] = preset.transform[SCRIPTS];
  return {
    ...settings,
    transform: {
      ...preset.transform,
      [SCRIPTS]: [
        "babel-jest",
        { ...babelOptions, extends: require.resolve("./testing/babel.config.cjs") },
      ],
    },
    transformIgnorePatterns: [...preset.transformIgnorePatterns, ...COMPILED],
    setupFiles: [...preset.setupFiles, "<rootDir>/testing/native-mocks.js"],
    setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
    // The client's tests talk to a real server, so they run in Node with the server's.
    testPathIgnorePatterns: ["/node_modules/", "<rootDir>/api/"],
    cacheDirectory: "<rootDir>/../node_modules/.cache/jest",
  };
};

module.exports = {
  projects: ["ios", "android"].map(project),
  testTimeout: 90_000,
  maxWorkers: "100%",
};
