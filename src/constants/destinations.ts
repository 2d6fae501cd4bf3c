import type { IconName } from './icons';

export const destinationNames = ['Home', 'Pages', 'Trackers', 'Studio', 'Writing', 'Settings'] as const;
export type DestinationName = (typeof destinationNames)[number];

interface Destination {
  label: string;
  icon: IconName;
  /** The title of the empty detail pane. Only destinations that have one use three panes. */
  emptyDetailTitle?: string;
}

export const destinations: Record<DestinationName, Destination> = {
  Home: { label: 'Home', icon: 'home-outline' },
  Pages: { label: 'Pages', icon: 'file-document-multiple-outline', emptyDetailTitle: 'No page open' },
  Trackers: { label: 'Trackers', icon: 'chart-line', emptyDetailTitle: 'No tracker open' },
  Studio: { label: 'AI Studio', icon: 'creation-outline' },
  Writing: { label: 'Writing', icon: 'feather', emptyDetailTitle: 'No project open' },
  Settings: { label: 'Settings', icon: 'cog-outline', emptyDetailTitle: 'Make Sheaf yours' },
};
