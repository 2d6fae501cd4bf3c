import { NativeEventEmitter, NativeModules, Platform } from 'react-native';
import { getPowerState, type PowerState } from 'react-native-device-info';
import { createStore } from 'zustand/vanilla';
import type { PowerMonitor } from '../../aiPlatform';

export function createPowerMonitor(): PowerMonitor {
  const power = createStore(() => ({ isPluggedIn: false }));

  function updateState({ batteryState }: Partial<PowerState>): void {
    // Android reports `unknown` when the device is plugged in and adaptive charging has paused.
    const isChargingPaused = Platform.OS === 'android' && batteryState === 'unknown';
    power.setState({ isPluggedIn: batteryState === 'charging' || batteryState === 'full' || isChargingPaused });
  }

  new NativeEventEmitter(NativeModules.RNDeviceInfo).addListener('RNDeviceInfo_powerStateDidChange', updateState);
  return { ...power, refresh: async () => updateState(await getPowerState()) };
}
