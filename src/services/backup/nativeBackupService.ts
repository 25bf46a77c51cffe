import OsBackup from '@hitotsu/os-backup';
import type { BackupService } from './BackupService';

export const nativeBackupService: BackupService = {
  setBackupEnabled: enabled => OsBackup.setBackupEnabled(enabled),
};
