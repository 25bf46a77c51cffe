const path = require('node:path');
const { version } = require('../../package.json');
const {
  listFiles,
  readText,
  readThemeColors,
  readXml,
} = require('./projectFiles');

const MAIN_DIRECTORY = 'android/app/src/main';

const xmlPaths = listFiles(MAIN_DIRECTORY, /\.xml$/);
const { manifest } = readXml(MAIN_DIRECTORY, 'AndroidManifest.xml');

/** Returns references such as `@drawable/launch_screen`. */
function listDefinedResources() {
  return listFiles(MAIN_DIRECTORY, /^res\/.+\//).flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') {
      return `@${type}/${path.parse(filePath).name}`;
    }
    const matches = readText(MAIN_DIRECTORY, filePath).matchAll(
      /<(\w+) name="(\w+)"/g,
    );
    return Array.from(matches, ([, tag, name]) => `@${tag}/${name}`);
  });
}

function readDatabaseName(sourcePath) {
  return readText(sourcePath).match(/DATABASE_NAME = ['"](.+)['"]/)[1];
}

test.each(xmlPaths)('%s is well-formed', xmlPath => {
  expect(() => readXml(MAIN_DIRECTORY, xmlPath)).not.toThrow();
});

test('every referenced resource is defined', () => {
  const references = xmlPaths.flatMap(
    xmlPath => readText(MAIN_DIRECTORY, xmlPath).match(/@\w+\/\w+/g) ?? [],
  );

  expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
});

test('the notification icon is defined', () => {
  const [, iconName] = readText(
    'src/services/notifications/nativeNotificationScheduler.ts',
  ).match(/smallIcon: '(\w+)'/);

  expect(listDefinedResources()).toContain(`@drawable/${iconName}`);
});

test('versionName equals the package version', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
});

test('the manifest requests only the permissions in use', () => {
  const permissions = manifest['uses-permission']
    .filter(entry => entry['tools:node'] !== 'remove')
    .map(entry => entry['android:name']);

  expect(permissions).toEqual([
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECORD_AUDIO',
    'android.permission.SCHEDULE_EXACT_ALARM',
  ]);
});

test('the speech service is visible to the app', () => {
  expect(manifest.queries.intent.action['android:name']).toBe(
    'android.speech.RecognitionService',
  );
});

test('backups go through OsBackupAgent', () => {
  expect(manifest.application).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupOnly': 'true',
    'android:backupAgent': 'app.hitotsu.osbackup.OsBackupAgent',
  });
});

test.each([
  ['full_backup_content.xml', 'full-backup-content'],
  ['data_extraction_rules.xml', 'data-extraction-rules.cloud-backup'],
  ['data_extraction_rules.xml', 'data-extraction-rules.device-transfer'],
])('%s includes both databases and the marker in %s', (fileName, section) => {
  const databaseRules = [
    'src/services/sql/nativeSqlDriver.ts',
    'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
  ].map(sourcePath => ({
    domain: 'database',
    path: readDatabaseName(sourcePath),
  }));

  expect(readXml(MAIN_DIRECTORY, 'res/xml', fileName)).toHaveProperty(
    `${section}.include`,
    expect.arrayContaining([
      ...databaseRules,
      { domain: 'file', path: 'backup_disabled' },
    ]),
  );
});

test.each(['background', 'primary'])(
  'colour app_%s equals the theme',
  colorName => {
    const values = ['res/values', 'res/values-night'].map(directory => {
      const { resources } = readXml(MAIN_DIRECTORY, directory, 'colors.xml');
      return resources.color.find(({ name }) => name === `app_${colorName}`)[
        '#text'
      ];
    });

    expect(values).toEqual(readThemeColors(colorName));
  },
);
