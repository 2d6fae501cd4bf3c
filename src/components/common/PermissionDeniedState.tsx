import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import type { PermissionName } from '../../platform/device';
import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';

interface PermissionDeniedStateProps {
  permission: PermissionName;
  /** Why the feature needs the permission. */
  message: string;
  secondaryAction?: ButtonProps;
}

const presentations: Record<PermissionName, { title: string; icon: IconName }> = {
  camera: { title: 'Camera access is off', icon: 'camera-off-outline' },
  microphone: { title: 'Microphone access is off', icon: 'microphone-off' },
  speechRecognition: { title: 'Speech recognition is off', icon: 'account-voice-off' },
  calendar: { title: 'Calendar access is off', icon: 'calendar-remove-outline' },
  notifications: { title: 'Notifications are off', icon: 'bell-off-outline' },
};

export function PermissionDeniedState({
  permission,
  message,
  secondaryAction,
}: PermissionDeniedStateProps): ReactElement {
  const runOperation = useRunOperation();
  const openSettings = (): void => runOperation(({ platform }) => platform.permissions.openSettings());
  return (
    <EmptyState
      {...presentations[permission]}
      tone="amber"
      message={message}
      action={{ label: 'Open settings', onPress: openSettings }}
      secondaryAction={secondaryAction}
    />
  );
}
