const { runCommand } = require('./commands');

function compileEntryPoint(envName, variables) {
  return runCommand(
    [
      'node',
      '--print',
      "require('@babel/core').transformFileSync('index.js').code",
    ],
    { NODE_ENV: envName, ...variables },
  );
}

test.each([
  '',
  'http://api.hitotsu.example',
  'api.hitotsu.example',
  'https://',
])('a release build fails for API_URL "%s"', API_URL => {
  expect(() => compileEntryPoint('production', { API_URL })).toThrow(
    'API_URL must be an HTTPS URL',
  );
});

test('a release build fails for a link that is not HTTPS', () => {
  const variables = {
    API_URL: 'https://api.hitotsu.example',
    TERMS_URL: 'http://hitotsu.example/terms',
  };

  expect(() => compileEntryPoint('production', variables)).toThrow(
    'TERMS_URL must be an HTTPS URL',
  );
});

test('a debug build needs no API_URL', () => {
  expect(compileEntryPoint('development', { API_URL: '' })).toContain(
    'registerComponent',
  );
});
