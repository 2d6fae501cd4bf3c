import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { AiSourceScreen } from '../screens/ai/AiSourceScreen';
import { AiSourceStepScreen } from '../screens/onboarding/AiSourceStepScreen';
import { MascotStepScreen } from '../screens/onboarding/MascotStepScreen';
import { NavigationRoot } from './NavigationRoot';
import type { OnboardingRoutes } from './routes/onboardingRoutes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<OnboardingRoutes>();

/** The steps that follow sign-in. */
export function OnboardingNavigator({ isNewAccount }: { isNewAccount: boolean }): ReactElement {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="AiSourceStep" component={AiSourceStepScreen} initialParams={{ isNewAccount }} />
        <Stack.Screen name="AiSource" component={AiSourceScreen} />
        <Stack.Screen name="MascotStep" component={MascotStepScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
