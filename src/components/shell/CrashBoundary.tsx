import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { usePlatform } from '../../context/ServicesContext';
import { EmptyState, Screen } from '../common';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen leading={null}>
      <EmptyState
        icon="restart-alert"
        tone="rose"
        title="Sheaf ran into a problem"
        message="Your notes are saved on this device. Restart to carry on."
        action={{ label: 'Restart', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** Catches render errors. Restart mounts the navigators again; the workspace stays open. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { logError } = usePlatform();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={error => logError('Render failed', error)}>
      {children}
    </ErrorBoundary>
  );
}
