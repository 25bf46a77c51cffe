/** `undetermined` means that a request may still show a prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The speech permission covers the microphone and, on iOS, speech recognition. */
export interface PermissionService {
  checkSpeechPermission(): Promise<PermissionStatus>;
  requestSpeechPermission(): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}
