import type { PlatformServices } from '../platform/PlatformServices';
import type { AppServices } from './AppServices';
import { SessionManager } from './session/SessionManager';
import { createQueryClient } from './workspace/queryClient';
import { startWorkspace } from './workspace/startWorkspace';

const instances = new WeakMap<PlatformServices, AppServices>();

/**
 * Returns the services of `platform`, creating them on the first call. `App`, background tasks and widgets run in one
 * JavaScript runtime and must share one queue, so they all call this with the same platform.
 */
export function createServices(platform: PlatformServices): AppServices {
  let services = instances.get(platform);
  if (!services) {
    const deviceStorage = platform.openKeyValueStore('device');
    services = {
      platform,
      deviceStorage,
      queryClient: createQueryClient(platform),
      session: new SessionManager(platform, deviceStorage, startWorkspace),
    };
    instances.set(platform, services);
  }
  return services;
}
