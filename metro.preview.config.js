const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { servePreviewFiles } = require('./dev/preview/serve-files');

const escapedProjectDirectory = __dirname.replace(/[^\w/]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        // The bundle is a classic script, and some ES module builds, such as zustand's, use import.meta.
        { ...context, preferNativePlatform: false, isESMImport: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
    // Directories with no browser code, which would otherwise be crawled and watched.
    blockList: [
      new RegExp(`^${escapedProjectDirectory}/(android|build|coverage|e2e|ios|screenshots|server|test-results)(/|$)`),
      /\/node_modules\/(@[^/]+\/)?[^/@]+\/(android|apple|cpp|ios|React|ReactAndroid|ReactCommon)(\/|$)/,
    ],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path in the cache key, which would give each checkout its own transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
  server: {
    enhanceMiddleware: (metroMiddleware) => (request, response, next) =>
      servePreviewFiles(request, response, () => metroMiddleware(request, response, next)),
  },
});
