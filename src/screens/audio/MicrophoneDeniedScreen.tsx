import type { ReactElement } from 'react';
import { PermissionDeniedState, Screen } from '../../components/common';
import { goBack } from '../../navigation/navigator';

export function MicrophoneDeniedScreen(): ReactElement {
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
