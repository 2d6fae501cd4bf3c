import type { Workspace } from './Workspace';

/** Returns the directory for the account's persistent files. It is erased at sign-out. */
export function getAccountDirectory({ platform, storageKey }: Workspace): string {
  return `${platform.files.persistentDirectory}/accounts/${storageKey}`;
}

/** Returns the directory for the account's temporary files. It is erased at sign-out. */
export function getAccountTemporaryDirectory({ platform, storageKey }: Workspace): string {
  return `${platform.files.temporaryDirectory}/accounts/${storageKey}`;
}
