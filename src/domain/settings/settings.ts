import type { Timestamp } from '../dates/localDate';

export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  cloudConsent: boolean;
  /** When consent was last given, declined or withdrawn. null until the user is asked. */
  cloudConsentAt: Timestamp | null;
  backupOn: boolean;
  plusActive: boolean;
  plusExpiresAt: Timestamp | null;
  freeLetterUsed: boolean;
  appearance: Appearance;
  /** From 1 to 2. null uses the font scale of the phone. */
  textScale: number | null;
  /** From 0 to 4. */
  dayStartHour: number;
  /** `HH:mm`. null disables the daily reminder. */
  reminderTime: string | null;
  dismissedUpdateVersion: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  cloudConsent: false,
  cloudConsentAt: null,
  backupOn: true,
  plusActive: false,
  plusExpiresAt: null,
  freeLetterUsed: false,
  appearance: 'system',
  textScale: null,
  dayStartHour: 0,
  reminderTime: null,
  dismissedUpdateVersion: null,
};
