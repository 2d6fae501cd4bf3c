import { useEffect } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { PermissionName } from '../../platform/device';

/** Calls `onGrant` when the user returns from the system's settings with `permission` granted. */
export function usePermissionGrant(permission: PermissionName, onGrant: () => void): void {
  const { platform, runInBackground } = useWorkspace();
  useEffect(() => {
    async function checkPermission(): Promise<void> {
      if ((await platform.permissions.check(permission)) === 'granted') onGrant();
    }
    return platform.lifecycle.subscribe(
      ({ isForeground }) => isForeground && runInBackground('Check a permission', checkPermission),
    );
  }, [onGrant, permission, platform, runInBackground]);
}
