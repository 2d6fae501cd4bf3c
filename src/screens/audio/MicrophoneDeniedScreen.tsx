import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PermissionDeniedState, Screen } from '../../components/common';
import { usePermissionGrant } from '../../hooks/core/usePermissionGrant';
import { goBack } from '../../navigation/navigator';

export function MicrophoneDeniedScreen(): ReactElement {
  usePermissionGrant('microphone', useNavigation().goBack);
  return (
    <Screen titleStyle="inline" title="Record">
      <PermissionDeniedState
        permission="microphone"
        message="Sheaf needs the microphone for voice notes and meetings. It listens only after you tap to record."
        secondaryAction={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
