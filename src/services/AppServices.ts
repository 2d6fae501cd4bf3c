import type { QueryClient } from '@tanstack/react-query';
import type { PlatformServices } from '../platform/PlatformServices';
import type { KeyValueStore } from '../platform/storage';
import type { SessionManager } from './session/SessionManager';

/** The services that exist with or without a signed-in account. */
export interface AppServices {
  platform: PlatformServices;
  /** Preferences that belong to the device and outlive sign-out. */
  deviceStorage: KeyValueStore;
  /** Serves the screens outside a workspace. */
  queryClient: QueryClient;
  session: SessionManager;
}
