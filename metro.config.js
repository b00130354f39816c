const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Without `module`, subpaths such as `@hookform/resolvers/valibot` resolve to CommonJS, which adds a
    // second copy of react-hook-form to the bundle.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
});
