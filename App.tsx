import type { ReactElement } from 'react';
import { AppFrame } from './src/components/shell/AppFrame';
import { CrashBoundary } from './src/components/shell/CrashBoundary';
import { AppProviders } from './src/context/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformServices } from './src/platform/PlatformServices';
import { createServices } from './src/services/createServices';

export function App({ platform }: { platform: PlatformServices }): ReactElement {
  return (
    <AppProviders services={createServices(platform)}>
      <AppFrame>
        <CrashBoundary>
          <RootNavigator />
        </CrashBoundary>
      </AppFrame>
    </AppProviders>
  );
}
