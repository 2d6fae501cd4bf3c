import { Platform } from 'react-native';
import type { SurfacesPlatform } from '../../surfacesPlatform';
import { presentLiveActivities } from './appleSurfaces';
import { presentOngoingNotifications } from './presentOngoingNotifications';
import { systemKeyboard } from './systemKeyboard';
import { systemLinks } from './systemLinks';
import { systemNotifications } from './systemNotifications';

export function createSurfacesPlatform(): SurfacesPlatform {
  return {
    presentLiveStatuses: Platform.OS === 'ios' ? presentLiveActivities : presentOngoingNotifications,
    notifications: systemNotifications,
    links: systemLinks,
    keyboard: systemKeyboard,
  };
}
