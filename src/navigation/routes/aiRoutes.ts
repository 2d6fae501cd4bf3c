import type { AiSourceId } from '../../domain/ai/aiSettings';
import type { AiRole } from '../../domain/roles/builtInRoles';
import { AiSettingsScreen } from '../../screens/ai/AiSettingsScreen';
import { AiSourceScreen } from '../../screens/ai/AiSourceScreen';
import { ChatScreen } from '../../screens/chat/ChatScreen';
import { JobScreen } from '../../screens/jobs/JobScreen';
import { JobsScreen } from '../../screens/jobs/JobsScreen';
import { RoleEditorScreen } from '../../screens/roles/RoleEditorScreen';
import { RolesScreen } from '../../screens/roles/RolesScreen';
import { SummarizerScreen } from '../../screens/summary/SummarizerScreen';
import { SynthesisScreen } from '../../screens/synthesis/SynthesisScreen';
import type { ScreenLoaders } from '../routeTypes';

export type AiRoutes = {
  AiSettings: undefined;
  AiSource: { sourceId: AiSourceId };
  Jobs: undefined;
  Job: { jobId: string };
  /** Starts a new chat. `question` fills the composer, and `pageId` is the initial scope. */
  Chat: { question?: string; pageId?: string } | undefined;
  Roles: undefined;
  RoleEditor: { role: AiRole } | undefined;
  Summarizer: undefined;
  Synthesis: undefined;
};

export const aiScreens: ScreenLoaders<AiRoutes> = {
  AiSettings: () => AiSettingsScreen,
  AiSource: () => AiSourceScreen,
  Jobs: () => JobsScreen,
  Job: () => JobScreen,
  Chat: () => ChatScreen,
  Roles: () => RolesScreen,
  RoleEditor: () => RoleEditorScreen,
  Summarizer: () => SummarizerScreen,
  Synthesis: () => SynthesisScreen,
};
