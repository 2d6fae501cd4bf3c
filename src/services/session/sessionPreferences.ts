import { z } from 'zod';
import type { Preference } from '../../storage/preferences';

const storedSessionSchema = z.object({
  account: z.object({ serverUrl: z.string(), userId: z.string(), email: z.string() }),
  /** Which onboarding steps remain; null when onboarding is complete. */
  onboarding: z.enum(['newAccount', 'existingAccount']).nullable(),
});

export type StoredSession = z.infer<typeof storedSessionSchema>;

/** The last account that signed in. It outlives an expired token, and is removed at sign-out. */
export const sessionPreference: Preference<StoredSession | null> = {
  key: 'session',
  schema: storedSessionSchema.nullable(),
  defaultValue: null,
};

export const deviceIdPreference: Preference<string | null> = {
  key: 'deviceId',
  schema: z.string().nullable(),
  defaultValue: null,
};
