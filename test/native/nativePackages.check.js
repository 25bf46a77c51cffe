const fs = require('node:fs');
const { dependencies } = require('../../package.json');
const { runCommand } = require('./commands');
const { listFiles, readText, resolvePath } = require('./projectFiles');

const nativePackageNames = Object.keys(dependencies).filter(
  name =>
    fs.existsSync(resolvePath('node_modules', name, 'android')) ||
    fs.existsSync(resolvePath('node_modules', name, 'platforms/android')),
);
const cliConfig = JSON.parse(runCommand(['npx', 'react-native', 'config']));

test('every patch applies to the installed version', () => {
  const output = runCommand([
    'npx',
    'patch-package',
    '--error-on-fail',
    '--error-on-warn',
  ]);

  expect(output.match(/✔/g)).toHaveLength(
    listFiles('patches', /\.patch$/).length,
  );
});

test('the CLI finds both native projects', () => {
  expect(cliConfig.project.android).toMatchObject({
    applicationId: 'app.hitotsu',
    mainActivity: '.MainActivity',
  });
  expect(cliConfig.project.ios.xcodeProject.name).toMatch(/^Hitotsu\./);
});

describe.each(nativePackageNames)('%s', name => {
  test('autolinks on both platforms', () => {
    const { android, ios } = cliConfig.dependencies[name].platforms;

    expect(android.packageInstance).toMatch(/^new /);
    expect(ios.podspecPath).toMatch(/\.podspec$/);
  });

  test('does not call jcenter(), which Gradle 9 removed', () => {
    const { sourceDir } = cliConfig.dependencies[name].platforms.android;

    expect(readText(sourceDir, 'build.gradle')).not.toMatch(/^\s*jcenter\(\)/m);
  });
});
