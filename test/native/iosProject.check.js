const path = require('node:path');
const plist = require('plist');
const xcode = require('xcode');
const { version } = require('../../package.json');
const {
  listFiles,
  readText,
  readThemeColors,
  readXml,
  resolvePath,
} = require('./projectFiles');

const APP_DIRECTORY = 'ios/Hitotsu';
const ASSET_CATALOG = 'ios/Hitotsu/Images.xcassets';

const infoPlist = plist.parse(readText(APP_DIRECTORY, 'Info.plist'));
const project = xcode
  .project(resolvePath('ios/Hitotsu.xcodeproj/project.pbxproj'))
  .parseSync();
const target = project.getFirstTarget().uuid;
const fontFiles = listFiles(
  path.join('ios', project.pbxGroupByName('Fonts').path),
  /\.ttf$/,
);

function listFileNames(buildPhase) {
  return buildPhase.files.map(({ value: buildFileId }) => {
    const { fileRef } = project.pbxBuildFileSection()[buildFileId];
    const filePath = project.pbxFileReferenceSection()[fileRef].path;
    return path.basename(filePath.replaceAll('"', ''));
  });
}

function readAssetContents(assetDirectory) {
  return JSON.parse(readText(ASSET_CATALOG, assetDirectory, 'Contents.json'));
}

test.each(['Debug', 'Release'])(
  '%s has the bundle id and the package version',
  configuration => {
    const getSetting = name => project.getBuildProperty(name, configuration);

    expect(getSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('app.hitotsu');
    expect(getSetting('MARKETING_VERSION')).toBe(version);
  },
);

test('every Swift file is compiled', () => {
  expect(listFileNames(project.pbxSourcesBuildPhaseObj(target)).sort()).toEqual(
    listFiles(APP_DIRECTORY, /\.swift$/),
  );
});

test('the fonts, launch screen and privacy manifest are bundled', () => {
  expect(listFileNames(project.pbxResourcesBuildPhaseObj(target))).toEqual(
    expect.arrayContaining([
      ...fontFiles,
      'LaunchScreen.storyboard',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test('UIAppFonts lists every font', () => {
  expect(infoPlist.UIAppFonts).toEqual(fontFiles);
});

test('the scene manifest names SceneDelegate', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
});

test('only the permissions in use have a purpose text', () => {
  const entries = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(entries)).toEqual({
    NSMicrophoneUsageDescription: expect.stringMatching(/\w/),
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/\w/),
    NSSpeechRecognitionUsageDescription: expect.stringMatching(/\w/),
  });
});

test('the Podfile links both speech permission handlers', () => {
  expect(readText('ios/Podfile')).toContain(
    "setup_permissions(['Microphone', 'SpeechRecognition'])",
  );
});

test('AsyncStorage does not exclude itself from backups', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('cleartext HTTP is limited to the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the privacy manifest declares the install id and no tracking', () => {
  expect(
    plist.parse(readText(APP_DIRECTORY, 'PrivacyInfo.xcprivacy')),
  ).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [
      { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeDeviceID' },
    ],
  });
});

test.each(listFiles(ASSET_CATALOG, /\.(appiconset|imageset)$/))(
  '%s lists its image files',
  assetDirectory => {
    const { images } = readAssetContents(assetDirectory);

    expect(images.flatMap(({ filename }) => filename ?? [])).toEqual(
      listFiles(path.join(ASSET_CATALOG, assetDirectory), /\.png$/),
    );
  },
);

test('the launch screen background equals the theme', () => {
  const { resources } = readXml(
    APP_DIRECTORY,
    'LaunchScreen.storyboard',
  ).document;
  const { colors } = readAssetContents(`${resources.namedColor.name}.colorset`);

  const values = colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });

  expect(values).toEqual(readThemeColors('background'));
});
