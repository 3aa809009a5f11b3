const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, and Metro's cache key does not otherwise cover the environment.
  cacheVersion: process.env.PRITCHEL_API_URL ?? '',
});
