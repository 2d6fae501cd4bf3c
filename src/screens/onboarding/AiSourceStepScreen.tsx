import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { OnboardingScreen } from '../../components/account/OnboardingScreen';
import { AiSourceList } from '../../components/ai/AiSourceList';
import { Button } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import type { OnboardingRoutes } from '../../navigation/routes/onboardingRoutes';

export function AiSourceStepScreen({
  navigation,
  route,
}: StackScreenProps<OnboardingRoutes, 'AiSourceStep'>): ReactElement {
  const { isNewAccount } = route.params;
  const { session } = useServices();
  const { isConfigured } = useAiSource();
  const runOperation = useRunOperation();

  function finishStep(): void {
    if (isNewAccount) navigation.navigate('MascotStep');
    else runOperation(() => session.completeOnboarding());
  }

  return (
    <OnboardingScreen
      leading={null}
      stepNumber={isNewAccount ? 2 : undefined}
      title="Choose your AI"
      subtitle="You can change this in Settings at any time."
      footer={
        isConfigured ? (
          <Button label="Continue" onPress={finishStep} />
        ) : (
          <Button variant="secondary" label="Skip for now" onPress={finishStep} />
        )
      }
    >
      <AiSourceList />
    </OnboardingScreen>
  );
}
