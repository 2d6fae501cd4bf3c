import type { ReactElement } from 'react';
import { useDeviceQuery } from '../../hooks/core/useDeviceQuery';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { Banner } from '../common';

/** Says why scheduled notifications would be missing or late. Renders nothing when they work. */
export function NotificationAccessBanner({ deniedMessage }: { deniedMessage: string }): ReactElement | null {
  const runOperation = useRunOperation();
  const { data: access, refetch } = useDeviceQuery({
    queryKey: ['notificationAccess'],
    read: async ({ platform }) => ({
      isGranted: (await platform.permissions.check('notifications')) === 'granted',
      isExact: await platform.notifications.canScheduleExactly(),
    }),
    dependsOn: [],
  });
  if (!access || (access.isGranted && access.isExact)) return null;

  const openSettings = (): void =>
    runOperation(async ({ platform }) => {
      await (access.isGranted ? platform.notifications.openExactAlarmSettings() : platform.permissions.openSettings());
      await refetch();
    });
  return (
    <Banner
      icon={access.isGranted ? 'alarm' : 'bell-off-outline'}
      message={access.isGranted ? 'Alerts can be late until you let Sheaf set alarms.' : deniedMessage}
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
