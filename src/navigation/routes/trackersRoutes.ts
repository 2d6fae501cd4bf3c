import type { Topic } from '../../domain/records/recordTypes';
import type { CallReference, Filing, SecurityReference } from '../../domain/trackers/marketTypes';
import { EarningsCallScreen } from '../../screens/trackers/EarningsCallScreen';
import { FilingScreen } from '../../screens/trackers/FilingScreen';
import { FilingSectionScreen } from '../../screens/trackers/FilingSectionScreen';
import { PasteTranscriptScreen } from '../../screens/trackers/PasteTranscriptScreen';
import { SecurityScreen } from '../../screens/trackers/SecurityScreen';
import { TopicFormScreen } from '../../screens/trackers/TopicFormScreen';
import { TopicScreen } from '../../screens/trackers/TopicScreen';
import type { ScreenLoaders } from '../routeTypes';

export type TrackersRoutes = {
  Security: SecurityReference;
  Filing: { security: SecurityReference; filing: Filing };
  FilingSection: { security: SecurityReference; filing: Filing; sectionIndex: number };
  EarningsCall: CallReference;
  PasteTranscript: SecurityReference;
  Topic: { topicId: string };
  /** Without `topic`, the form creates one. */
  TopicForm: { topic?: Topic };
};

export const trackersScreens: ScreenLoaders<TrackersRoutes> = {
  Security: () => SecurityScreen,
  Filing: () => FilingScreen,
  FilingSection: () => FilingSectionScreen,
  EarningsCall: () => EarningsCallScreen,
  PasteTranscript: () => PasteTranscriptScreen,
  Topic: () => TopicScreen,
  TopicForm: () => TopicFormScreen,
};
