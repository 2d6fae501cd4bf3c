import { CalendarSyncScreen } from '../../screens/surfaces/CalendarSyncScreen';
import { CaptureScreen } from '../../screens/surfaces/CaptureScreen';
import { FocusTimerScreen } from '../../screens/surfaces/FocusTimerScreen';
import { KeyboardShortcutsScreen } from '../../screens/surfaces/KeyboardShortcutsScreen';
import { RemindersScreen } from '../../screens/surfaces/RemindersScreen';
import type { ScreenLoaders } from '../routeTypes';

export type SurfacesRoutes = {
  /** `text` fills the field. Nothing is saved until the user asks. */
  Capture: { text: string } | undefined;
  FocusTimer: undefined;
  CalendarSync: undefined;
  Reminders: undefined;
  KeyboardShortcuts: undefined;
};

export const surfacesScreens: ScreenLoaders<SurfacesRoutes> = {
  Capture: () => CaptureScreen,
  FocusTimer: () => FocusTimerScreen,
  CalendarSync: () => CalendarSyncScreen,
  Reminders: () => RemindersScreen,
  KeyboardShortcuts: () => KeyboardShortcutsScreen,
};
