import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { getModel } from 'react-native-device-info';
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import { serverUrl } from '../../../../app.json';
import type { CorePlatform } from '../../corePlatform';
import { createAppLifecycle } from '../../createAppLifecycle';
import type { HapticKind } from '../../device';
import { openWebSocket } from '../../openWebSocket';
import { createNetworkMonitor } from './createNetworkMonitor';
import { keychainSecureStore } from './keychainSecureStore';
import { sqliteDatabases } from './sqliteDatabases';
import { SystemDatePicker } from './SystemDatePicker';
import { systemPermissions } from './systemPermissions';

const hapticTypes: Record<HapticKind, HapticFeedbackTypes> = {
  lift: HapticFeedbackTypes.impactMedium,
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
};

export function createCorePlatform(): CorePlatform {
  return {
    defaultServerUrl: serverUrl,
    deviceName: getModel(),
    databases: sqliteDatabases,
    openKeyValueStore: createAsyncStorage,
    secureStore: keychainSecureStore,
    network: createNetworkMonitor(),
    lifecycle: createAppLifecycle(),
    openSocket: openWebSocket,
    permissions: systemPermissions,
    clipboard: { getText: () => Clipboard.getString(), setText: text => Clipboard.setString(text) },
    DatePicker: SystemDatePicker,
    getTime: Date.now,
    playHaptic: kind => trigger(hapticTypes[kind]),
    openUrl: url => Linking.openURL(url),
    // Only the stack is logged: an HTTP error object holds request headers, which include credentials.
    logError: (operation, error) => console.error(operation, error instanceof Error ? error.stack : String(error)),
  };
}
