import { installNativeModules } from '../../../test/native/installNativeModules';

// Only the library's own mock has the permission names of both platforms.
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const MICROPHONE = 'ios.permission.MICROPHONE';
const SPEECH_RECOGNITION = 'ios.permission.SPEECH_RECOGNITION';
const RECORD_AUDIO = 'android.permission.RECORD_AUDIO';

function loadService(platform, statuses) {
  installNativeModules(platform, {});
  const { check, request } = require('react-native-permissions');
  check.mockImplementation(async permission => statuses[permission]);
  request.mockImplementation(async permission => statuses[permission]);
  const service = require('./nativePermissionService').nativePermissionService;
  return { service, request };
}

test.each([
  ['android', { [RECORD_AUDIO]: 'granted' }, 'granted'],
  ['android', { [RECORD_AUDIO]: 'denied' }, 'undetermined'],
  [
    'ios',
    { [MICROPHONE]: 'granted', [SPEECH_RECOGNITION]: 'granted' },
    'granted',
  ],
  [
    'ios',
    { [MICROPHONE]: 'granted', [SPEECH_RECOGNITION]: 'denied' },
    'undetermined',
  ],
  [
    'ios',
    { [MICROPHONE]: 'blocked', [SPEECH_RECOGNITION]: 'denied' },
    'denied',
  ],
  [
    'ios',
    { [MICROPHONE]: 'granted', [SPEECH_RECOGNITION]: 'unavailable' },
    'denied',
  ],
])('on %s, a check of %j gives %s', async (platform, statuses, expected) => {
  const { service } = loadService(platform, statuses);

  expect(await service.checkSpeechPermission()).toBe(expected);
});

test.each([
  ['android', { [RECORD_AUDIO]: 'granted' }, 'granted'],
  ['android', { [RECORD_AUDIO]: 'denied' }, 'denied'],
  ['android', { [RECORD_AUDIO]: 'blocked' }, 'denied'],
  [
    'ios',
    { [MICROPHONE]: 'granted', [SPEECH_RECOGNITION]: 'granted' },
    'granted',
  ],
  [
    'ios',
    { [MICROPHONE]: 'granted', [SPEECH_RECOGNITION]: 'blocked' },
    'denied',
  ],
])(
  'on %s, a request answered %j gives %s',
  async (platform, statuses, expected) => {
    const { service } = loadService(platform, statuses);

    expect(await service.requestSpeechPermission()).toBe(expected);
  },
);

test('does not request speech recognition after the microphone is refused', async () => {
  const { service, request } = loadService('ios', { [MICROPHONE]: 'blocked' });

  await service.requestSpeechPermission();

  expect(request.mock.calls).toEqual([[MICROPHONE]]);
});
