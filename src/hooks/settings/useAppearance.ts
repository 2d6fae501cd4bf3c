import { z } from 'zod';
import type { Preference } from '../../storage/preferences';
import { useDevicePreference, type PreferenceState } from '../core/usePreference';

export type Appearance = 'system' | 'light' | 'dark';

const appearancePreference: Preference<Appearance> = {
  key: 'appearance',
  schema: z.enum(['system', 'light', 'dark']),
  defaultValue: 'system',
};

export function useAppearance(): PreferenceState<Appearance> {
  return useDevicePreference(appearancePreference);
}
