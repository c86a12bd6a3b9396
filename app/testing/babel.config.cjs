// A module is loaded when first used, as under Metro, so a test compiles only what it reaches.
module.exports = {
  presets: [["babel-preset-expo", { lazyImports: () => true, worklets: false, reanimated: false }]],
};
