import { Platform } from 'react-native';
import type { SurfacesPlatform } from '../../surfacesPlatform';
import { createAndroidSurfaces } from './androidSurfaces';
import { createAppleSurfaces } from './appleSurfaces';
import { systemCalendar } from './systemCalendar';
import { systemKeyboard } from './systemKeyboard';
import { systemLinks } from './systemLinks';
import { systemNotifications } from './systemNotifications';

export function createSurfacesPlatform(): SurfacesPlatform {
  return {
    ...(Platform.OS === 'ios' ? createAppleSurfaces() : createAndroidSurfaces()),
    notifications: systemNotifications,
    links: systemLinks,
    keyboard: systemKeyboard,
    calendar: systemCalendar,
  };
}
