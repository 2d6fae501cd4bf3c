import { pathForGroup } from '@dr.pogodin/react-native-fs';
import { NativeEventEmitter, TurboModuleRegistry, type NativeModule, type TurboModule } from 'react-native';
import { createInboundDirectory, type SystemSurfaces } from './createInboundDirectory';

interface SurfacesModule extends TurboModule, NativeModule {
  publishSnapshot(snapshotJson: string): Promise<void>;
  presentLiveActivities(statusesJson: string): Promise<void>;
}

const APP_GROUP_ID = 'group.app.sheaf.notebook';

export function createAppleSurfaces(): SystemSurfaces {
  const surfacesModule = TurboModuleRegistry.getEnforcing<SurfacesModule>('SheafSurfaces');
  return {
    watchKind: 'appleWatch',
    presentLiveStatuses: statuses => surfacesModule.presentLiveActivities(JSON.stringify(statuses)),
    publishSnapshot: snapshot => surfacesModule.publishSnapshot(JSON.stringify(snapshot)),
    inboundDirectory: createInboundDirectory(
      new NativeEventEmitter(surfacesModule),
      async () => `${await pathForGroup(APP_GROUP_ID)}/surfaces/inbound`,
    ),
  };
}
