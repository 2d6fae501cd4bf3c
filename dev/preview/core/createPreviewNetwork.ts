import axios, { AxiosError } from 'axios';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor, NetworkState } from '../../../src/platform/device';
import { addDeviceSwitch } from '../deviceControls';

/** Follows the browser's connectivity and the simulated airplane mode, which also fails every axios request. */
export function createPreviewNetwork(): NetworkMonitor {
  const airplaneMode = addDeviceSwitch('Airplane mode', false);
  const wifi = addDeviceSwitch('Wi-Fi', true);

  function readState(): NetworkState {
    const isConnected = navigator.onLine && !airplaneMode.getState();
    return { isConnected, isWifi: isConnected && wifi.getState() };
  }

  const network = createStore(readState);
  const updateState = (): void => network.setState(readState());
  airplaneMode.subscribe(updateState);
  wifi.subscribe(updateState);
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);

  const sendRequest = axios.getAdapter('xhr');
  axios.defaults.adapter = config =>
    airplaneMode.getState()
      ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
      : sendRequest(config);

  return network;
}
