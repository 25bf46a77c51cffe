const { transform } = require('@svgr/core');
const babelJest = require('babel-jest').default.createTransformer();

// Compiles an SVG file to a component, as react-native-svg-transformer does for Metro.
module.exports = {
  process(source, filePath, options) {
    const code = transform.sync(source, {
      native: true,
      plugins: ['@svgr/plugin-jsx'],
    });
    return babelJest.process(code, `${filePath}.js`, options);
  },
};
