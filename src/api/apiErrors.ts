import { UserFacingError } from '../domain/errors';

/** The server answered with an error status. */
export class ApiError extends UserFacingError {
  constructor(
    message: string,
    readonly status: number,
    readonly code: string,
    /** The request field that is invalid. */
    readonly field?: string,
  ) {
    super(message);
  }
}

/** The request got no response: the device is offline, the server is down, or the request timed out. */
export class ServerUnreachableError extends UserFacingError {
  constructor() {
    super('Can’t reach the server. Check your connection and try again.');
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
