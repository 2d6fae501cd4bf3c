import { createRecord, deleteRecord, updateRecord } from '../../src/domain/records/recordChanges';
import { goBack, openDestination, openScreen } from '../../src/navigation/navigator';
import type { AppServices } from '../../src/services/AppServices';
import { createAccount, signInWithPassword } from '../../src/services/session/authenticate';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { runDeviceAction, setDeviceSwitch } from './deviceControls';

declare global {
  interface Window {
    sheaf: PreviewDriver;
  }
}

const appFunctions = {
  createRecord,
  updateRecord,
  deleteRecord,
  openScreen,
  openDestination,
  goBack,
  setDeviceSwitch,
  runDeviceAction,
};

/** Lets the browser console and end-to-end tests set up state without going through screens. */
type PreviewDriver = typeof appFunctions & {
  getWorkspace(): Workspace;
  /** Signs in and skips onboarding. */
  signIn(login: { email: string; password: string; isNewAccount: boolean }): Promise<void>;
};

export function createPreviewDriver(services: AppServices): PreviewDriver {
  return {
    ...appFunctions,
    getWorkspace() {
      const workspace = services.session.getWorkspace();
      if (!workspace) throw new Error('No account is signed in');
      return workspace;
    },
    async signIn({ email, password, isNewAccount }) {
      const authenticate = isNewAccount ? createAccount : signInWithPassword;
      await authenticate(services, { serverUrl: services.platform.defaultServerUrl, email, password });
      await services.session.completeOnboarding();
    },
  };
}
