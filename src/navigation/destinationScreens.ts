import type { ComponentType } from 'react';
import type { DestinationName } from '../constants/destinations';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PagesScreen } from '../screens/pages/PagesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StudioScreen } from '../screens/studio/StudioScreen';
import { TrackersScreen } from '../screens/trackers/TrackersScreen';
import { WritingScreen } from '../screens/writing/WritingScreen';

export const destinationScreens: Record<DestinationName, () => ComponentType> = {
  Home: () => HomeScreen,
  Pages: () => PagesScreen,
  Trackers: () => TrackersScreen,
  Studio: () => StudioScreen,
  Writing: () => WritingScreen,
  Settings: () => SettingsScreen,
};
