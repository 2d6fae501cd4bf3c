import { TurboModuleRegistry, type NativeModule, type TurboModule } from 'react-native';
import type { LiveStatus } from '../../../domain/surfaces/liveStatus';

interface SurfacesModule extends TurboModule, NativeModule {
  presentLiveActivities(statusesJson: string): Promise<void>;
}

function getSurfacesModule(): SurfacesModule {
  return TurboModuleRegistry.getEnforcing<SurfacesModule>('SheafSurfaces');
}

export function presentLiveActivities(statuses: LiveStatus[]): Promise<void> {
  return getSurfacesModule().presentLiveActivities(JSON.stringify(statuses));
}
