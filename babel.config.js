const path = require('node:path');
const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');
const dotenv = require('dotenv');

const RELEASE_ENTRY_POINT = path.join(__dirname, 'index.js');
const OPTIONAL_URL_NAMES = [
  'APP_STORE_URL',
  'PLAY_STORE_URL',
  'PRIVACY_URL',
  'TERMS_URL',
];

/** Reads the same sources as react-native-dotenv, highest precedence first. */
function readReleaseVariables() {
  const mode = process.env.APP_ENV || 'production';
  const variables = { ...process.env };
  dotenv.config({
    path: [`.env.${mode}.local`, '.env.local', `.env.${mode}`, '.env'],
    processEnv: variables,
    quiet: true,
  });
  return variables;
}

/** A Babel plugin that transforms nothing. It fails the build when a URL is not HTTPS. */
function validateReleaseUrls() {
  const variables = readReleaseVariables();
  const configuredNames = OPTIONAL_URL_NAMES.filter(name => variables[name]);
  for (const name of ['API_URL', ...configuredNames]) {
    const url = variables[name] ?? '';
    if (!url.startsWith('https://') || !URL.canParse(url)) {
      throw new Error(
        `${name} must be an HTTPS URL in a release build, but is "${url}". See .env.example`,
      );
    }
  }
  return { visitor: {} };
}

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel copies its newer helpers into every module that uses them.
      { enableBabelRuntime: babelRuntimeVersion },
    ],
  ],
  plugins: [
    'module:react-native-dotenv',
    ['inline-import', { extensions: ['.sql'] }],
  ],
  overrides: [
    {
      test: filename => filename === RELEASE_ENTRY_POINT,
      env: { production: { plugins: [validateReleaseUrls] } },
    },
  ],
};
