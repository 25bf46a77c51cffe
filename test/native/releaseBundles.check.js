const fs = require('node:fs');
const path = require('node:path');
const { createTemporaryDirectory, runCommand } = require('./commands');
const { PROJECT_ROOT, readText, resolvePath } = require('./projectFiles');

const MAX_BYTECODE_BYTES = 3_320_000;
const API_URL = 'https://api.hitotsu.example';
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|e2e)\/|\.test\.tsx?$|node_modules\/(sql\.js|react-dom|react-native-web)\//;
const HERMES_COMPILER = resolvePath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
// hermes-compiler has no Linux build for other processors.
const testWithCompiler =
  process.platform === 'darwin' || process.arch === 'x64' ? test : test.skip;

const outputDirectory = createTemporaryDirectory();

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);

  beforeAll(() => {
    runCommand(
      [
        'npx',
        'react-native',
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        '--max-workers=2',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
      ],
      // Metro keeps its cache in TMPDIR, and the cache key ignores API_URL.
      { API_URL, TMPDIR: outputDirectory },
    );
  });

  test('contains no development code', () => {
    const sourcePaths = JSON.parse(readText(`${bundlePath}.map`)).sources.map(
      source => path.relative(PROJECT_ROOT, source),
    );

    expect(sourcePaths).toContain('App.tsx');
    expect(
      sourcePaths.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ).toEqual([]);
  });

  test('contains API_URL', () => {
    expect(readText(bundlePath).includes(API_URL)).toBe(true);
  });

  testWithCompiler('compiles to bytecode within the size limit', () => {
    const bytecodePath = `${bundlePath}.hbc`;

    runCommand([
      HERMES_COMPILER,
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ]);

    const { size } = fs.statSync(bytecodePath);
    process.stdout.write(
      `${platform} bytecode: ${Math.ceil(size / 1000)} kB\n`,
    );
    expect(size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });
});
