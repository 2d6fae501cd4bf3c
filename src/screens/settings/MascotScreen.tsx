import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { MascotPicker } from '../../components/settings/MascotPicker';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useSettings } from '../../hooks/settings/useSettings';
import { updateSettings } from '../../services/settings/accountSettings';

export function MascotScreen(): ReactElement {
  const settings = useSettings();
  const runOperation = useRunOperation();
  return (
    <Screen title="Mascot" titleStyle="inline">
      <MascotPicker
        mascot={settings.mascot}
        onChange={mascot => runOperation(workspace => updateSettings(workspace, { mascot }))}
      />
    </Screen>
  );
}
