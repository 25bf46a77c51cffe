import { useBackupSetting } from '../hooks/startup/useBackupSetting';
import { useCompanionResume } from '../hooks/startup/useCompanionResume';
import { useEntitlementSync } from '../hooks/startup/useEntitlementSync';
import { useLetterSync } from '../hooks/startup/useLetterSync';
import { useNotificationNavigation } from '../hooks/startup/useNotificationNavigation';
import { useReminderSync } from '../hooks/startup/useReminderSync';
import { useRollover } from '../hooks/startup/useRollover';

/** One hook per concern that lasts as long as the app. Mounted once navigation is ready. */
export function StartupEffects(): null {
  useRollover();
  useBackupSetting();
  useEntitlementSync();
  useLetterSync();
  useReminderSync();
  useNotificationNavigation();
  useCompanionResume();
  return null;
}
