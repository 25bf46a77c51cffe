import {
  EVENT_EMITTER_METHODS,
  installNativeModules,
} from '../../../test/native/installNativeModules';

// The event sequences of VoiceModule.java and Voice.m.
const EVENTS = {
  android: {
    partial: text => [['onSpeechPartialResults', { value: [text] }]],
    final: text => [
      ['onSpeechEnd', { error: false }],
      ['onSpeechResults', { value: text ? [text, 'alternative'] : [] }],
    ],
    noSpeech: [
      ['onSpeechError', { error: { code: '7', message: '7/No match' } }],
    ],
  },
  ios: {
    partial: text => [
      ['onSpeechResults', { value: [text] }],
      ['onSpeechPartialResults', { value: [text, 'alternative'] }],
      ['onSpeechRecognized', { isFinal: false }],
    ],
    final: text => [
      ['onSpeechResults', { value: [text] }],
      ['onSpeechPartialResults', { value: [text, 'alternative'] }],
      ['onSpeechRecognized', { isFinal: true }],
      ['onSpeechEnd', null],
    ],
    noSpeech: [
      [
        'onSpeechError',
        {
          error: {
            code: 'recognition_fail',
            message: '1110/No speech detected',
          },
        },
      ],
    ],
  },
};

const BUSY_EVENTS = [['onSpeechError', { error: { code: '8' } }]];

async function startTranscriber(platform) {
  const nativeVoice = {
    ...EVENT_EMITTER_METHODS,
    startSpeech: jest.fn((...parameters) => parameters.at(-1)(false)),
    stopSpeech: jest.fn(callback => callback(false)),
    destroySpeech: jest.fn(callback => callback(false)),
  };
  const { DeviceEventEmitter } = installNativeModules(platform, {
    Voice: nativeVoice,
  });
  const transcriber = require('./nativeTranscriber').createNativeTranscriber(
    jest.fn(),
  );
  const listener = createListener();
  await transcriber.start(listener);
  await jest.advanceTimersByTimeAsync(0);

  async function emitEvents(events) {
    for (const [name, payload] of events) {
      DeviceEventEmitter.emit(name, payload);
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  return { transcriber, listener, nativeVoice, emitEvents };
}

function createListener() {
  return {
    onPartialText: jest.fn(),
    onFinalText: jest.fn(),
    onAudioLevel: jest.fn(),
    onEnd: jest.fn(),
  };
}

function setDeviceLocale(locale) {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale });
}

beforeEach(() => {
  jest.useFakeTimers();
  setDeviceLocale('en-US');
});

describe.each(['android', 'ios'])('on %s', platform => {
  const events = EVENTS[platform];

  test('reports partial text without finishing the utterance', async () => {
    const { listener, emitEvents } = await startTranscriber(platform);

    await emitEvents([...events.partial('buy'), ...events.partial('buy milk')]);

    expect(listener.onPartialText.mock.calls).toEqual([['buy'], ['buy milk']]);
    expect(listener.onFinalText).not.toHaveBeenCalled();
  });

  test('keeps the utterances before and after a pause', async () => {
    const { listener, emitEvents } = await startTranscriber(platform);

    await emitEvents([
      ...events.final('buy milk'),
      ...events.noSpeech,
      ...events.final('call dentist'),
    ]);

    expect(listener.onFinalText.mock.calls).toEqual([
      ['buy milk'],
      ['call dentist'],
    ]);
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('restarts the recognizer once after an utterance', async () => {
    const { nativeVoice, emitEvents } = await startTranscriber(platform);

    await emitEvents(events.final('buy milk'));

    expect(nativeVoice.startSpeech).toHaveBeenCalledTimes(2);
  });

  test('keeps the partial text when the final result is empty', async () => {
    const { listener, emitEvents } = await startTranscriber(platform);

    await emitEvents([...events.partial('buy milk'), ...events.final('')]);

    expect(listener.onFinalText.mock.calls).toEqual([['buy milk']]);
  });

  test('stop waits for the final result', async () => {
    const { transcriber, listener, emitEvents } = await startTranscriber(
      platform,
    );
    await emitEvents(events.partial('buy'));

    await Promise.all([
      transcriber.stop(),
      emitEvents(events.final('buy milk')),
    ]);

    expect(listener.onFinalText.mock.calls).toEqual([['buy milk']]);
    expect(listener.onEnd.mock.calls).toEqual([['stopped']]);
  });

  test('stop keeps the partial text when no final result arrives', async () => {
    const { transcriber, listener, emitEvents } = await startTranscriber(
      platform,
    );
    await emitEvents(events.partial('buy'));

    await Promise.all([
      transcriber.stop(),
      jest.advanceTimersToNextTimerAsync(),
    ]);

    expect(listener.onFinalText.mock.calls).toEqual([['buy']]);
    expect(listener.onEnd.mock.calls).toEqual([['stopped']]);
  });
});

test.each([
  ['android', { code: '9' }, 'permissionDenied'],
  ['android', { code: '13' }, 'unavailable'],
  ['android', { code: 'on_device_unavailable' }, 'unavailable'],
  ['ios', { code: 'not_authorized' }, 'permissionDenied'],
  [
    'ios',
    { code: 'recognition_fail', message: '201/Siri is disabled' },
    'unavailable',
  ],
  ['ios', { code: 'on_device_unavailable' }, 'unavailable'],
])('on %s, error %j ends with %s', async (platform, error, expectedReason) => {
  const { listener, emitEvents } = await startTranscriber(platform);

  await emitEvents([['onSpeechError', { error }]]);

  expect(listener.onEnd.mock.calls).toEqual([[expectedReason]]);
});

test('continues after a busy recognizer', async () => {
  const { listener, emitEvents } = await startTranscriber('android');

  await emitEvents(BUSY_EVENTS);
  await jest.advanceTimersToNextTimerAsync();
  await emitEvents(EVENTS.android.final('buy milk'));

  expect(listener.onFinalText.mock.calls).toEqual([['buy milk']]);
});

test('keeps the text and fails when the recognizer cannot restart', async () => {
  const { listener, nativeVoice, emitEvents } = await startTranscriber(
    'android',
  );
  nativeVoice.startSpeech.mockImplementation((_locale, _options, callback) =>
    callback('Not allowed to bind to service'),
  );

  await emitEvents([...EVENTS.android.partial('buy'), ...BUSY_EVENTS]);
  await jest.runAllTimersAsync();

  expect(listener.onFinalText.mock.calls).toEqual([['buy']]);
  expect(listener.onEnd.mock.calls).toEqual([['failed']]);
});

test('an error after stop is not a failure', async () => {
  const { transcriber, listener, emitEvents } = await startTranscriber(
    'android',
  );

  await Promise.all([transcriber.stop(), emitEvents(BUSY_EVENTS)]);

  expect(listener.onEnd.mock.calls).toEqual([['stopped']]);
});

test('releases the recognizer after the silence timeout', async () => {
  const { listener, nativeVoice } = await startTranscriber('ios');

  await jest.runAllTimersAsync();

  expect(nativeVoice.destroySpeech).toHaveBeenCalledTimes(1);
  expect(listener.onEnd.mock.calls).toEqual([['stopped']]);
});

test('stop does nothing after the transcription ended', async () => {
  const { transcriber, listener, emitEvents } = await startTranscriber(
    'android',
  );
  await emitEvents([['onSpeechError', { error: { code: '9' } }]]);

  await transcriber.stop();

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('a second start takes over after the first has ended', async () => {
  const { transcriber, listener, emitEvents } = await startTranscriber('ios');
  const secondListener = createListener();

  await transcriber.start(secondListener);
  await emitEvents([
    ...EVENTS.ios.final('first'),
    ...EVENTS.ios.final('second'),
  ]);

  expect(listener.onFinalText.mock.calls).toEqual([['first']]);
  expect(secondListener.onFinalText.mock.calls).toEqual([['second']]);
});

test('scales the volume to the range 0 to 1', async () => {
  const { listener, emitEvents } = await startTranscriber('android');

  await emitEvents(
    [-2, 5, 12].map(value => ['onSpeechVolumeChanged', { value }]),
  );

  expect(listener.onAudioLevel.mock.calls).toEqual([[0], [0.5], [1]]);
});

test.each([
  ['en-GB-u-hc-h12', ['en-GB', 'en-US']],
  ['en-US', ['en-US']],
  ['ja-JP', ['en-US']],
])('device locale %s tries %j', async (deviceLocale, expectedLocales) => {
  setDeviceLocale(deviceLocale);
  const { nativeVoice, emitEvents } = await startTranscriber('android');

  await emitEvents([['onSpeechError', { error: { code: '13' } }]]);

  const locales = nativeVoice.startSpeech.mock.calls.map(([locale]) => locale);
  expect(locales).toEqual(expectedLocales);
});
