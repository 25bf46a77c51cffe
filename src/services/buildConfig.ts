import {
  API_URL,
  APP_STORE_URL,
  PLAY_STORE_URL,
  PRIVACY_URL,
  TERMS_URL,
} from '@env';
import { Platform } from 'react-native';
import type { ExternalLinks } from './dependencies';

export interface BuildConfig {
  apiUrl?: string;
  externalLinks: ExternalLinks;
}

const storeUrl = Platform.OS === 'android' ? PLAY_STORE_URL : APP_STORE_URL;

/** An empty value counts as missing. babel.config.js validates the values of a release build. */
export const buildConfig: BuildConfig = {
  apiUrl: API_URL || undefined,
  externalLinks: {
    storeUrl: storeUrl || undefined,
    termsUrl: TERMS_URL || undefined,
    privacyUrl: PRIVACY_URL || undefined,
  },
};
