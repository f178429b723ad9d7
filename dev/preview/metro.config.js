const {readFileSync} = require('node:fs');
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function reportBundlingError(event) {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
}

module.exports = mergeConfig(phoneConfig, {
  // Metro's own cache key ignores the Babel configuration.
  cacheVersion: readFileSync(require.resolve('../../babel.config'), 'utf8'),
  maxWorkers: 2,
  reporter: {update: reportBundlingError},
  resolver: {
    platforms: ['web'],
    resolveRequest,
    resolverMainFields: ['browser', 'main'],
    unstable_conditionNames: ['browser'],
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // Part of the cache key. A module name instead of a path lets several checkouts share the cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    // gifted-charts loads in a browser only if its imports are lazy.
    getTransformOptions: async () => ({
      transform: {experimentalImportSupport: true, inlineRequires: true},
    }),
  },
});
