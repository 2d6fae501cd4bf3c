import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { CorePlatform } from '../../../src/platform/corePlatform';
import { createAppLifecycle } from '../../../src/platform/createAppLifecycle';
import type { Permissions } from '../../../src/platform/device';
import { openWebSocket } from '../../../src/platform/openWebSocket';
import { createFakeSecureStore } from '../../../test/fakes/core/fakeStores';
import { addDeviceSwitch } from '../deviceControls';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createPreviewNetwork } from './createPreviewNetwork';
import { createWorkerDatabases } from './createWorkerDatabases';
import { addStorageFaults } from './addStorageFaults';

function createPreviewPermissions(): Permissions {
  const deniesPermissions = addDeviceSwitch('Deny permissions', false);
  const getStatus = async (): Promise<'denied' | 'granted'> => (deniesPermissions.getState() ? 'denied' : 'granted');
  return { check: getStatus, request: getStatus, openSettings: async () => deniesPermissions.setState(false) };
}

export function createPreviewCorePlatform(): CorePlatform {
  return {
    defaultServerUrl: document.querySelector<HTMLMetaElement>('meta[name="server-url"]')?.content ?? '',
    deviceName: 'Browser preview',
    ...addStorageFaults({ databases: createWorkerDatabases(), openKeyValueStore: createAsyncStorage }),
    secureStore: createFakeSecureStore(createAsyncStorage('keychain')),
    network: createPreviewNetwork(),
    lifecycle: createAppLifecycle(),
    openSocket: openWebSocket,
    permissions: createPreviewPermissions(),
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => void navigator.clipboard.writeText(text),
    },
    DatePicker: BrowserDatePicker,
    getTime: () => Date.now(),
    playHaptic() {},
    openUrl: async url => void window.open(url, '_blank', 'noopener'),
    logError: (operation, error) => console.error('[Sheaf]', operation, error),
  };
}
