import type {
  PermissionService,
  PermissionStatus,
} from '../../src/services/permissions/PermissionService';

export class FakePermissionService implements PermissionService {
  speechStatus: PermissionStatus = 'undetermined';
  /** What the user answers to the prompt. */
  promptResponse: 'granted' | 'denied' = 'granted';
  settingsOpenCount = 0;

  async checkSpeechPermission(): Promise<PermissionStatus> {
    return this.speechStatus;
  }

  async requestSpeechPermission(): Promise<'granted' | 'denied'> {
    if (this.speechStatus === 'undetermined') {
      this.speechStatus = this.promptResponse;
    }
    return this.speechStatus;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
