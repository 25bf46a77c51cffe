const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const { createProxyMiddleware } = require('http-proxy-middleware');
const phoneConfig = require('../metro.config');

const STATIC_FILES = {
  '/': ['dev/index.html', 'text/html'],
  '/app-icon.svg': ['src/assets/artwork/app-icon.svg', 'image/svg+xml'],
  '/Nunito-Regular.ttf': ['src/assets/fonts/Nunito-Regular.ttf', 'font/ttf'],
  '/Nunito-SemiBold.ttf': ['src/assets/fonts/Nunito-SemiBold.ttf', 'font/ttf'],
  '/Nunito-ExtraBold.ttf': [
    'src/assets/fonts/Nunito-ExtraBold.ttf',
    'font/ttf',
  ],
  '/sql-wasm-browser.wasm': [
    'node_modules/sql.js/dist/sql-wasm-browser.wasm',
    'application/wasm',
  ],
};

const proxyApiRequest = createProxyMiddleware({
  pathFilter: '/api/',
  pathRewrite: { '^/api': '' },
  target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
});

function enhanceMiddleware(metroMiddleware) {
  return (request, response, next) => {
    const staticFile = STATIC_FILES[request.url];
    if (!staticFile) {
      return proxyApiRequest(request, response, () =>
        metroMiddleware(request, response, next),
      );
    }
    const [filePath, contentType] = staticFile;
    response.setHeader('Content-Type', contentType);
    fs.createReadStream(path.join(phoneConfig.projectRoot, filePath)).pipe(
      response,
    );
  };
}

module.exports = mergeConfig(phoneConfig, {
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  server: { enhanceMiddleware },
});
