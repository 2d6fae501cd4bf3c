import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { AppFrame } from '../../src/components/shell/AppFrame';
import { AppProviders } from '../../src/context/AppProviders';
import { WorkspaceProvider } from '../../src/context/WorkspaceContext';
import { NavigationRoot } from '../../src/navigation/NavigationRoot';
import { SessionManager } from '../../src/services/session/SessionManager';
import { createQueryClient } from '../../src/services/workspace/queryClient';
import type { Workspace } from '../../src/services/workspace/Workspace';

/** Renders `element` inside the app's providers, signed in to `workspace`. */
export function renderInWorkspace(workspace: Workspace, element: ReactElement) {
  const { platform } = workspace;
  const deviceStorage = platform.openKeyValueStore('device');
  const session = new SessionManager(platform, deviceStorage, () => {});
  const services = { platform, deviceStorage, session, queryClient: createQueryClient(platform) };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={services}>
        <AppFrame>
          <WorkspaceProvider workspace={workspace}>
            <NavigationRoot>{children}</NavigationRoot>
          </WorkspaceProvider>
        </AppFrame>
      </AppProviders>
    );
  }
  return render(element, { wrapper: Providers });
}
