import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDeviceQuery } from '../../hooks/core/useDeviceQuery';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { Banner } from '../common';

const RESTRICTION_MESSAGE =
  Platform.OS === 'ios'
    ? 'Turn on Background App Refresh, or leave Sheaf open overnight.'
    : 'Turn off battery optimisation for Sheaf, so that long chapters can finish overnight.';

/** Names the system setting that would stall an overnight run. Renders nothing when none does. */
export function OvernightAccessBanner(): ReactElement | null {
  const runOperation = useRunOperation();
  const { data: isRestricted, refetch } = useDeviceQuery({
    queryKey: ['overnightRestriction'],
    read: ({ platform }) => platform.overnightTask.isRestricted(),
    dependsOn: [],
  });
  if (!isRestricted) return null;

  const openSettings = (): void =>
    runOperation(({ platform }) => platform.overnightTask.openSettings().then(() => refetch()));
  return (
    <Banner
      icon="battery-alert-variant-outline"
      message={RESTRICTION_MESSAGE}
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
