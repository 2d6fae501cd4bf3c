import { memoize } from 'es-toolkit';
import { createElement } from 'react';
import { createStore } from 'zustand/vanilla';
import type { CorePlatform } from '../../../src/platform/corePlatform';
import type { DatePickerProps, NetworkState, OpenSocket, PermissionName } from '../../../src/platform/device';
import { createMemoryDatabases } from './createMemoryDatabases';
import { createFakeKeyValueStore, createFakeSecureStore } from './fakeStores';

function createFakePermissions() {
  const deniedNames = new Set<PermissionName>();
  const getStatus = async (name: PermissionName) =>
    deniedNames.has(name) ? ('denied' as const) : ('granted' as const);
  return { deniedNames, check: getStatus, request: getStatus, async openSettings() {} };
}

/** The device starts offline, so that a test contacts no server unless it connects. */
export function createFakeCorePlatform() {
  const clock = { offsetMs: 0 };
  const openedUrls: string[] = [];
  const loggedErrors: { operation: string; error: unknown }[] = [];
  const openSocket: OpenSocket = () => () => {};
  let clipboardText = '';

  const platform = {
    defaultServerUrl: 'http://sheaf.invalid',
    deviceName: 'Test device',
    databases: createMemoryDatabases(),
    openKeyValueStore: memoize((_name: string) => createFakeKeyValueStore()) as CorePlatform['openKeyValueStore'],
    secureStore: createFakeSecureStore(),
    network: createStore<NetworkState>(() => ({ isConnected: false, isWifi: false })),
    lifecycle: createStore(() => ({ isForeground: true as boolean })),
    openSocket,
    permissions: createFakePermissions(),
    clipboard: { getText: async () => clipboardText, setText: (text: string) => void (clipboardText = text) },
    DatePicker: (props: DatePickerProps) => createElement('DatePicker', props),
    getTime: () => Date.now() + clock.offsetMs,
    playHaptic() {},
    openUrl: async (url: string) => void openedUrls.push(url),
    logError: (operation: string, error: unknown) => void loggedErrors.push({ operation, error }),
  } satisfies CorePlatform;

  return { ...platform, clock, openedUrls, loggedErrors };
}
