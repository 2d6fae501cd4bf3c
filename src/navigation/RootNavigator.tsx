import { useEffect, type ReactElement } from 'react';
import { ErrorState, Screen } from '../components/common';
import { useServices } from '../context/ServicesContext';
import { WorkspaceProvider } from '../context/WorkspaceContext';
import { useObservable } from '../hooks/core/useObservable';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { WorkspaceNavigator } from './WorkspaceNavigator';

/** Chooses the navigator for the session's state. */
export function RootNavigator(): ReactElement {
  const { session } = useServices();
  const state = useObservable(session.state, sessionState => sessionState);
  useEffect(() => void session.restoreSession(), [session]);

  switch (state.status) {
    case 'loading':
      return <Screen leading={null} />;
    case 'failed':
      return (
        <Screen leading={null}>
          <ErrorState
            title="Your notebook didn’t open"
            error={state.error}
            onRetry={() => void session.restoreSession()}
          />
        </Screen>
      );
    case 'signedOut':
      return <SignedOutNavigator expiredAccount={state.expiredAccount} />;
    case 'signedIn':
      return (
        <WorkspaceProvider key={state.workspace.storageKey} workspace={state.workspace}>
          {state.onboarding ? (
            <OnboardingNavigator isNewAccount={state.onboarding === 'newAccount'} />
          ) : (
            <WorkspaceNavigator />
          )}
        </WorkspaceProvider>
      );
  }
}
