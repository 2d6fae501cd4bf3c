import { Platform } from 'react-native';
import { getPowerState } from 'react-native-device-info';
import { createPowerMonitor } from './createPowerMonitor';

jest.mock('react-native', () => ({
  NativeEventEmitter: jest.requireActual('node:events').EventEmitter,
  NativeModules: {},
  Platform: {},
}));
jest.mock('react-native-device-info', () => ({ getPowerState: jest.fn() }));

it.each([
  ['ios', 'charging', true],
  ['ios', 'full', true],
  ['ios', 'unknown', false],
  ['android', 'unplugged', false],
  ['android', 'unknown', true],
])('on %s, maps the battery state %s to isPluggedIn %s', async (systemName, batteryState, isPluggedIn) => {
  Object.assign(Platform, { OS: systemName });
  (getPowerState as jest.Mock).mockResolvedValue({ batteryState });
  const power = createPowerMonitor();

  await power.refresh();

  expect(power.getState()).toEqual({ isPluggedIn });
});
