import type { CorePlatform } from '../platform/corePlatform';

/** An error whose `message` is written for the user. Screens show a generic message for any other error. */
export class UserFacingError extends Error {}

/** The device's storage refused an action, so none of it was saved. */
export class QueueWriteError extends Error {
  constructor(readonly cause: unknown) {
    super(`Append to the queue failed: ${String(cause)}`);
  }
}

export function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  const outcome = error instanceof QueueWriteError ? 'This wasn’t saved.' : 'Something went wrong.';
  return `${outcome} Check that this device has free space, then try again.`;
}

/** Logs `error` under `operation`, unless it is a `UserFacingError`, which is an expected failure. */
export function logUnexpectedError(platform: Pick<CorePlatform, 'logError'>, operation: string, error: unknown): void {
  if (!(error instanceof UserFacingError)) platform.logError(operation, error);
}
