import type { BackupService } from '../../src/services/backup/BackupService';

export class FakeBackupService implements BackupService {
  /** null until the app applies a value. */
  isEnabled: boolean | null = null;

  async setBackupEnabled(enabled: boolean): Promise<void> {
    this.isEnabled = enabled;
  }
}
