import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';

const ANDROID_12_API_LEVEL = 31;

/** From Android 12, an app in the background may start a foreground service only when it is exempt from battery optimisation. */
export async function canStartServiceInBackground(): Promise<boolean> {
  return Number(Platform.Version) < ANDROID_12_API_LEVEL || !(await notifee.isBatteryOptimizationEnabled());
}
