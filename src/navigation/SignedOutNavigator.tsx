import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { CreateAccountScreen } from '../screens/onboarding/CreateAccountScreen';
import { EnterCodeScreen } from '../screens/onboarding/EnterCodeScreen';
import { RequestCodeScreen } from '../screens/onboarding/RequestCodeScreen';
import { SignInScreen } from '../screens/onboarding/SignInScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import type { Account } from '../services/workspace/Workspace';
import { NavigationRoot } from './NavigationRoot';
import type { AuthRoutes } from './routes/onboardingRoutes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AuthRoutes>();

export function SignedOutNavigator({ expiredAccount }: { expiredAccount: Account | null }): ReactElement {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={useStackOptions()} initialRouteName={expiredAccount ? 'SignIn' : 'Welcome'}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} initialParams={{ expiredAccount }} />
        <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
        <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
