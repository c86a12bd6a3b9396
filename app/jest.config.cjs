const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...settings } = preset;
  return {
    ...settings,
    setupFiles: [...preset.setupFiles, "<rootDir>/testing/native-mocks.js"],
    setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
    // The client's tests talk to a real server, so they run in Node with the server's.
    testPathIgnorePatterns: ["/node_modules/", "<rootDir>/api/"],
    cacheDirectory: "<rootDir>/../node_modules/.cache/jest",
  };
};

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 90_000 };
