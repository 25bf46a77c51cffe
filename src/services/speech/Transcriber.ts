/** `unavailable` means that the phone has no on-device recognizer for the language. */
export type TranscriptionEndReason =
  | 'stopped'
  | 'permissionDenied'
  | 'unavailable'
  | 'failed';

export interface TranscriptionListener {
  /** The whole current utterance so far. Replaces the previous partial text. */
  onPartialText(text: string): void;
  /** A finished utterance. Pending partial text is delivered here before `onEnd`. */
  onFinalText(text: string): void;
  /** From 0 to 1. */
  onAudioLevel(level: number): void;
  /** Called exactly once per `start`. */
  onEnd(reason: TranscriptionEndReason): void;
}

/** Recognizes speech on the device only. */
export interface Transcriber {
  /** Requires the speech permission. Continues across pauses. Failures go to `onEnd`. */
  start(listener: TranscriptionListener): Promise<void>;
  /** Resolves after `onEnd`. Does nothing when no transcription is running. */
  stop(): Promise<void>;
}
