export interface BackupService {
  /** Includes the app's data in future OS backups, or excludes it. */
  setBackupEnabled(enabled: boolean): Promise<void>;
}
