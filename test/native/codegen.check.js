const { createTemporaryDirectory, runCommand } = require('./commands');
const { listFiles, readText } = require('./projectFiles');

const outputDirectory = createTemporaryDirectory();

function readMatchingFile(directory, pattern) {
  const [filePath] = listFiles(directory, pattern);
  return readText(directory, filePath);
}

function convertToKotlinParameter(_match, type, name) {
  return `${name}: ${type[0].toUpperCase()}${type.slice(1)}`;
}

beforeAll(() => {
  runCommand([
    'npx',
    'react-native',
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
});

test('OsBackupModule.kt overrides the generated Java method', () => {
  const spec = readMatchingFile(outputDirectory, /NativeOsBackupSpec\.java$/);
  const [, name, parameters] = spec.match(/abstract void (\w+)\((.*)\);/);
  const kotlinParameters = parameters.replace(
    /(\w+) (\w+)/g,
    convertToKotlinParameter,
  );

  expect(readMatchingFile('modules', /OsBackupModule\.kt$/)).toContain(
    `override fun ${name}(${kotlinParameters})`,
  );
});

test('OsBackupModule.mm implements the generated protocol method', () => {
  const spec = readMatchingFile(outputDirectory, /ios\/.*OsBackupSpec\.h$/);
  const [signature] = spec.match(/- \(void\)[^;]+/);

  expect(readMatchingFile('modules', /OsBackupModule\.mm$/)).toContain(
    signature,
  );
});

test('iOS registers OsBackupModule', () => {
  expect(
    readMatchingFile(outputDirectory, /RCTModuleProviders\.mm$/),
  ).toContain('@"OsBackup": @"OsBackupModule"');
});
