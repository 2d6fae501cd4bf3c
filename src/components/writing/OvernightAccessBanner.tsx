import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDeviceQuery } from '../../hooks/core/useDeviceQuery';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { Banner } from '../common';

const RESTRICTION_MESSAGE =
  Platform.OS === 'ios'
    ? 'Turn on Background App Refresh, or leave Sheaf open overnight.'
    : 'Turn off battery optimisation for Sheaf, so that long chapters can finish overnight.';

/** Names each system setting that would stall an overnight run or hide its end. */
export function OvernightAccessBanner(): ReactElement {
  const runOperation = useRunOperation();
  const { data: access, refetch } = useDeviceQuery({
    queryKey: ['overnightAccess'],
    read: async ({ platform }) => ({
      isRestricted: await platform.overnightTask.isRestricted(),
      canNotify: (await platform.permissions.check('notifications')) === 'granted',
    }),
    dependsOn: [],
  });

  function buildAction(service: 'overnightTask' | 'permissions'): { label: string; onPress(): void } {
    return {
      label: 'Open settings',
      onPress: () => runOperation(({ platform }) => platform[service].openSettings().then(() => refetch())),
    };
  }

  return (
    <>
      {access?.isRestricted && (
        <Banner
          icon="battery-alert-variant-outline"
          message={RESTRICTION_MESSAGE}
          action={buildAction('overnightTask')}
        />
      )}
      {access?.canNotify === false && (
        <Banner
          icon="bell-off-outline"
          message="Notifications are off, so Sheaf can’t tell you when this run ends."
          action={buildAction('permissions')}
        />
      )}
    </>
  );
}
