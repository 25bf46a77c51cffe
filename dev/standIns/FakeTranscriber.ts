import type {
  Transcriber,
  TranscriptionEndReason,
  TranscriptionListener,
} from '../../src/services/speech/Transcriber';

const WORD_INTERVAL_MS = 250;

/** Emits `script` one word at a time, with a final result at the end of each utterance. */
export class FakeTranscriber implements Transcriber {
  script = [
    'buy milk and email my boss tomorrow',
    'take out the bins every Monday',
  ];

  /** When set, `start` ends at once with this reason. */
  failureReason: TranscriptionEndReason | null = null;

  private listener: TranscriptionListener | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;
  private partialWords: string[] = [];

  async start(listener: TranscriptionListener): Promise<void> {
    if (this.failureReason) {
      listener.onEnd(this.failureReason);
      return;
    }
    this.listener = listener;
    // null marks the pause after an utterance.
    const events = this.script.flatMap(utterance => [
      ...utterance.split(' '),
      null,
    ]);
    this.timer = setInterval(() => {
      const word = events.shift();
      listener.onAudioLevel(word ? Math.min(1, word.length / 6) : 0);
      if (word) {
        this.partialWords.push(word);
        listener.onPartialText(this.partialWords.join(' '));
      } else {
        this.finishUtterance();
      }
    }, WORD_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.finishUtterance();
    this.listener?.onEnd('stopped');
    this.listener = null;
  }

  get isListening(): boolean {
    return this.listener !== null;
  }

  private finishUtterance(): void {
    if (this.partialWords.length > 0) {
      this.listener?.onFinalText(this.partialWords.join(' '));
      this.partialWords = [];
    }
  }
}
