/** An error whose `message` is written for the user. Screens show a generic message for any other error. */
export class UserFacingError extends Error {}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : 'Something went wrong. Check that this device has free space, then try again.';
}
