import type { ReactElement } from 'react';
import { usePermissionGrant } from '../../hooks/core/usePermissionGrant';
import { PermissionDeniedState, Sheet, useSheet } from '../common';

interface CameraDeniedSheetProps {
  onChooseFromLibrary(): void;
  onClose(): void;
}

export function CameraDeniedSheet({ onChooseFromLibrary, onClose }: CameraDeniedSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  usePermissionGrant('camera', sheet.close);
  return (
    <Sheet sheet={sheet} title="Camera">
      <PermissionDeniedState
        permission="camera"
        message="Sheaf needs the camera to take photos, record videos and scan pages. You can allow it in your device’s settings."
        secondaryAction={{ label: 'Choose from library', onPress: () => sheet.close(onChooseFromLibrary) }}
      />
    </Sheet>
  );
}
