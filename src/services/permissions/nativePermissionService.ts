import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { PermissionService } from './PermissionService';

const SPEECH_PERMISSIONS: Permission[] =
  Platform.OS === 'android'
    ? [PERMISSIONS.ANDROID.RECORD_AUDIO]
    : [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION];

export const nativePermissionService: PermissionService = {
  // The library's DENIED means "can be requested". Android reports BLOCKED only from `request`.
  async checkSpeechPermission() {
    const statuses = await Promise.all(
      SPEECH_PERMISSIONS.map(permission => check(permission)),
    );
    if (
      statuses.includes(RESULTS.BLOCKED) ||
      statuses.includes(RESULTS.UNAVAILABLE)
    ) {
      return 'denied';
    }
    return statuses.includes(RESULTS.DENIED) ? 'undetermined' : 'granted';
  },

  async requestSpeechPermission() {
    for (const permission of SPEECH_PERMISSIONS) {
      if ((await request(permission)) !== RESULTS.GRANTED) {
        return 'denied';
      }
    }
    return 'granted';
  },

  openSettings: () => openSettings('application'),
};
