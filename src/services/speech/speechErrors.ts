import type { SpeechErrorEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { TranscriptionEndReason } from './Transcriber';

/** `finished` includes an utterance without speech. */
export type UtteranceOutcome =
  | 'finished'
  | Exclude<TranscriptionEndReason, 'stopped'>;

type OutcomesByErrorCode = Partial<Record<string, UtteranceOutcome>>;

// Numbers are constants of android.speech.SpeechRecognizer. Names come from the patch.
const ANDROID_OUTCOMES: OutcomesByErrorCode = {
  6: 'finished', // ERROR_SPEECH_TIMEOUT
  7: 'finished', // ERROR_NO_MATCH
  9: 'permissionDenied', // ERROR_INSUFFICIENT_PERMISSIONS
  12: 'unavailable', // ERROR_LANGUAGE_NOT_SUPPORTED
  13: 'unavailable', // ERROR_LANGUAGE_UNAVAILABLE
  on_device_unavailable: 'unavailable',
};

// Numbers are codes of SFSpeechRecognitionTask.error. Names come from the patch.
const IOS_OUTCOMES: OutcomesByErrorCode = {
  102: 'unavailable', // Assets are not installed
  201: 'unavailable', // Siri or Dictation is disabled
  1110: 'finished', // No speech was recognized
  1700: 'permissionDenied', // The request is not authorized
  not_authorized: 'permissionDenied',
  on_device_unavailable: 'unavailable',
};

export function classifySpeechError({
  error: { code = '', message = '' } = {},
}: SpeechErrorEvent): UtteranceOutcome {
  if (Platform.OS === 'android') {
    return ANDROID_OUTCOMES[code] ?? 'failed';
  }
  // A failed recognition task has the message "<code>/<description>".
  const iosCode = code === 'recognition_fail' ? message.split('/')[0] : code;
  return IOS_OUTCOMES[iosCode] ?? 'failed';
}
