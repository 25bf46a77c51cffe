import { listSpeechLocales } from './speechLocales';
import type { Transcriber } from './Transcriber';
import { TranscriptionSession } from './TranscriptionSession';

export function createNativeTranscriber(
  logError: (error: unknown) => void,
): Transcriber {
  let latestSession: TranscriptionSession | undefined;
  // Voice is a singleton, so each session waits for the previous one to end.
  let sessionQueue = Promise.resolve();

  return {
    async start(listener) {
      const { locale } = new Intl.DateTimeFormat().resolvedOptions();
      const session = new TranscriptionSession(listener, logError);
      latestSession?.requestStop();
      latestSession = session;
      sessionQueue = sessionQueue
        .then(() => session.transcribeSpeech(listSpeechLocales(locale)))
        .catch(logError);
    },

    stop() {
      latestSession?.requestStop();
      return sessionQueue;
    },
  };
}
