const fs = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function addPreviewPage(metroMiddleware) {
  const port = process.env.PREVIEW_PORT ?? 8082;
  console.log(`Preview: http://localhost:${port}/preview`);
  return (request, response, next) => {
    if (request.url.split('?')[0] !== '/preview') {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(fs.readFileSync(path.join(__dirname, 'index.html')));
  };
}

module.exports = mergeConfig(appConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: {enhanceMiddleware: addPreviewPage},
});
