import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { clamp } from '../../domain/numbers/clamp';
import { classifySpeechError, type UtteranceOutcome } from './speechErrors';
import type {
  TranscriptionEndReason,
  TranscriptionListener,
} from './Transcriber';

const SILENCE_TIMEOUT_MS = 60_000;
const FINAL_RESULT_TIMEOUT_MS = 1_500;
const RETRY_DELAY_MS = 300;
const MAX_RETRY_COUNT = 2;
// Both platforms report loud speech as about 10.
const MAX_VOLUME = 10;

/** One transcription. The OS recognizes one utterance at a time, so it is restarted after each. */
export class TranscriptionSession {
  private partialText = '';
  private retryCount = 0;
  private isStopRequested = false;
  /** Set while an utterance is being recognized. */
  private resolveUtterance?: (outcome: UtteranceOutcome) => void;
  private silenceTimer?: ReturnType<typeof setTimeout>;
  private finalResultTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly listener: TranscriptionListener,
    private readonly logError: (error: unknown) => void,
  ) {}

  /** Uses the first available entry of `locales`. Resolves after `onEnd`. */
  async transcribeSpeech(locales: string[]): Promise<void> {
    this.assignEventHandlers();
    this.restartSilenceTimer();

    let endReason: TranscriptionEndReason = 'unavailable';
    for (const locale of locales) {
      endReason = await this.recognizeUtterances(locale);
      if (endReason !== 'unavailable') {
        break;
      }
    }

    clearTimeout(this.silenceTimer);
    clearTimeout(this.finalResultTimer);
    await Voice.destroy().catch(this.logError);
    this.listener.onEnd(endReason);
  }

  requestStop(): void {
    if (this.isStopRequested) {
      return;
    }
    this.isStopRequested = true;
    if (this.resolveUtterance) {
      Voice.stop().catch(this.logError);
      this.finalResultTimer = setTimeout(
        () => this.endUtterance('finished'),
        FINAL_RESULT_TIMEOUT_MS,
      );
    }
  }

  private async recognizeUtterances(
    locale: string,
  ): Promise<TranscriptionEndReason> {
    while (!this.isStopRequested) {
      const outcome = await this.recognizeUtterance(locale);
      if (outcome === 'finished' || this.isStopRequested) {
        continue;
      }
      if (outcome !== 'failed' || this.retryCount === MAX_RETRY_COUNT) {
        return outcome;
      }
      // A recognizer can be busy or disconnected right after the previous utterance.
      this.retryCount += 1;
      await Voice.destroy().catch(this.logError);
      await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    }
    return 'stopped';
  }

  private recognizeUtterance(locale: string): Promise<UtteranceOutcome> {
    return new Promise(resolve => {
      this.resolveUtterance = resolve;
      Voice.start(locale, { REQUEST_PERMISSIONS_AUTO: false }).catch(error => {
        this.logError(error);
        this.endUtterance('failed');
      });
    });
  }

  private endUtterance(outcome: UtteranceOutcome): void {
    this.resolveUtterance?.(outcome);
    this.resolveUtterance = undefined;
    if (this.partialText) {
      this.listener.onFinalText(this.partialText);
      this.partialText = '';
    }
  }

  // Voice subscribes these handlers in start() and unsubscribes them in destroy().
  private assignEventHandlers(): void {
    Voice.onSpeechError = event => this.handleError(event);
    Voice.onSpeechVolumeChanged = ({ value = 0 }) =>
      this.listener.onAudioLevel(clamp(value / MAX_VOLUME, 0, 1));

    if (Platform.OS === 'android') {
      // onSpeechEnd precedes the final result.
      Voice.onSpeechPartialResults = event => this.handleResults(event);
      Voice.onSpeechResults = event => {
        this.handleResults(event);
        this.endUtterance('finished');
      };
    } else {
      // onSpeechResults carries partial results too, and onSpeechEnd follows the final one.
      Voice.onSpeechResults = event => this.handleResults(event);
      Voice.onSpeechEnd = () => this.endUtterance('finished');
    }
  }

  private handleResults({ value: alternatives }: SpeechResultsEvent): void {
    const text = alternatives?.[0]?.trim();
    // A final result can be empty although the partial results had text.
    if (!text || !this.resolveUtterance) {
      return;
    }
    this.partialText = text;
    this.retryCount = 0;
    this.restartSilenceTimer();
    this.listener.onPartialText(text);
  }

  private handleError(event: SpeechErrorEvent): void {
    const outcome = classifySpeechError(event);
    if (outcome === 'failed' && !this.isStopRequested) {
      this.logError(
        new Error(`Speech recognition failed: ${JSON.stringify(event.error)}`),
      );
    }
    this.endUtterance(outcome);
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(
      () => this.requestStop(),
      SILENCE_TIMEOUT_MS,
    );
  }
}
