import { PageScreen } from '../../screens/pages/PageScreen';
import { TrashScreen } from '../../screens/pages/TrashScreen';
import { AccountScreen } from '../../screens/settings/AccountScreen';
import { AppearanceScreen } from '../../screens/settings/AppearanceScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { MascotScreen } from '../../screens/settings/MascotScreen';
import { QueueScreen } from '../../screens/settings/QueueScreen';
import type { ScreenLoaders } from '../routeTypes';

export type ShellRoutes = {
  /** `isNew` focuses the title. `showsText` opens a database's own blocks instead of its views. */
  Page: { pageId: string; blockId?: string; isNew?: boolean; showsText?: boolean };
  Trash: undefined;
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Appearance: undefined;
  Mascot: undefined;
  Queue: undefined;
};

export const shellScreens: ScreenLoaders<ShellRoutes> = {
  Page: () => PageScreen,
  Trash: () => TrashScreen,
  Account: () => AccountScreen,
  ChangePassword: () => ChangePasswordScreen,
  DeleteAccount: () => DeleteAccountScreen,
  Appearance: () => AppearanceScreen,
  Mascot: () => MascotScreen,
  Queue: () => QueueScreen,
};
