import type { CorePlatform } from '../platform/corePlatform';

/** An error whose `message` is written for the user. Screens show a generic message for any other error. */
export class UserFacingError extends Error {}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : 'Something went wrong. Check that this device has free space, then try again.';
}

/** Logs `error` under `operation`, unless it is a `UserFacingError`, which is an expected failure. */
export function logUnexpectedError(platform: Pick<CorePlatform, 'logError'>, operation: string, error: unknown): void {
  if (!(error instanceof UserFacingError)) platform.logError(operation, error);
}
