import { MeetingsScreen } from '../../screens/audio/MeetingsScreen';
import { MicrophoneDeniedScreen } from '../../screens/audio/MicrophoneDeniedScreen';
import { RecordingScreen } from '../../screens/audio/RecordingScreen';
import { VoiceNoteScreen } from '../../screens/audio/VoiceNoteScreen';
import { PodcastEpisodesScreen } from '../../screens/podcasts/PodcastEpisodesScreen';
import { PodcastScreen } from '../../screens/podcasts/PodcastScreen';
import type { ScreenLoaders } from '../routeTypes';

export type AudioRoutes = {
  Meetings: undefined;
  MicrophoneDenied: undefined;
  Podcast: undefined;
  PodcastEpisodes: { feedUrl: string };
  Recording: { recordingId: string };
  VoiceNote: undefined;
};

export const audioScreens: ScreenLoaders<AudioRoutes> = {
  Meetings: () => MeetingsScreen,
  MicrophoneDenied: () => MicrophoneDeniedScreen,
  Podcast: () => PodcastScreen,
  PodcastEpisodes: () => PodcastEpisodesScreen,
  Recording: () => RecordingScreen,
  VoiceNote: () => VoiceNoteScreen,
};
