import { useState, type ReactElement } from 'react';
import { OnboardingScreen } from '../../components/account/OnboardingScreen';
import { Button } from '../../components/common';
import { MascotPicker } from '../../components/settings/MascotPicker';
import { useServices } from '../../context/ServicesContext';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { defaultSettings, updateSettings } from '../../services/settings/accountSettings';

export function MascotStepScreen(): ReactElement {
  const { session } = useServices();
  const runOperation = useRunOperation();
  const [mascot, setMascot] = useState(defaultSettings.mascot);

  function openNotebook(): void {
    runOperation(async workspace => {
      await updateSettings(workspace, { mascot });
      await session.completeOnboarding();
    });
  }

  return (
    <OnboardingScreen stepNumber={3} footer={<Button label="Open my notebook" onPress={openNotebook} />}>
      <MascotPicker mascot={mascot} onChange={setMascot} />
    </OnboardingScreen>
  );
}
