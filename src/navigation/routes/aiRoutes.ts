import type { AiSourceId } from '../../domain/ai/aiSettings';
import { AiSettingsScreen } from '../../screens/ai/AiSettingsScreen';
import { AiSourceScreen } from '../../screens/ai/AiSourceScreen';
import { JobScreen } from '../../screens/jobs/JobScreen';
import { JobsScreen } from '../../screens/jobs/JobsScreen';
import type { ScreenLoaders } from '../routeTypes';

export type AiRoutes = {
  AiSettings: undefined;
  AiSource: { sourceId: AiSourceId };
  Jobs: undefined;
  Job: { jobId: string };
};

export const aiScreens: ScreenLoaders<AiRoutes> = {
  AiSettings: () => AiSettingsScreen,
  AiSource: () => AiSourceScreen,
  Jobs: () => JobsScreen,
  Job: () => JobScreen,
};
