import { delay } from 'es-toolkit';
import { Platform } from 'react-native';

const DISMISSAL_DELAY_MS = 100;

/**
 * React unmounts a sheet before iOS dismisses its view controller. A picker that is presented in between goes on top of
 * the sheet, and is then dismissed instead of it.
 */
export async function waitForSheetDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await delay(DISMISSAL_DELAY_MS);
}
