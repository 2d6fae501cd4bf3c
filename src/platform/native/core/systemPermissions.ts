import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../../device';

function getSystemPermissions(name: Exclude<PermissionName, 'notifications'>): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  const isIos = Platform.OS === 'ios';
  switch (name) {
    case 'camera':
      return [isIos ? IOS.CAMERA : ANDROID.CAMERA];
    case 'microphone':
      return [isIos ? IOS.MICROPHONE : ANDROID.RECORD_AUDIO];
    case 'speechRecognition':
      return [isIos ? IOS.SPEECH_RECOGNITION : ANDROID.RECORD_AUDIO];
    case 'calendar':
      return isIos ? [IOS.CALENDARS] : [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR];
  }
}

function isGranted(status: SystemStatus): boolean {
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export const systemPermissions: Permissions = {
  async check(name) {
    const statuses =
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : await Promise.all(getSystemPermissions(name).map(permission => check(permission)));
    if (statuses.every(isGranted)) return 'granted';
    // The library's DENIED means that the system prompt can still be shown.
    return statuses.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
  },

  async request(name) {
    if (name === 'notifications') {
      const { status } = await requestNotifications(['alert', 'sound']);
      return isGranted(status) ? 'granted' : 'denied';
    }
    for (const permission of getSystemPermissions(name)) {
      if (!isGranted(await request(permission))) return 'denied';
    }
    return 'granted';
  },

  openSettings: () => openSettings(),
};
