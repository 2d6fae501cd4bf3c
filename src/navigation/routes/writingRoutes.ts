import { ResearchRunScreen } from '../../screens/research/ResearchRunScreen';
import { ResearchScreen } from '../../screens/research/ResearchScreen';
import { BriefScreen } from '../../screens/writing/BriefScreen';
import { OutlineScreen } from '../../screens/writing/OutlineScreen';
import { ProjectScreen } from '../../screens/writing/ProjectScreen';
import { ProposalScreen } from '../../screens/writing/ProposalScreen';
import { SuggestionsScreen } from '../../screens/writing/SuggestionsScreen';
import type { ScreenLoaders } from '../routeTypes';

export type WritingRoutes = {
  WritingProject: { projectId: string };
  /** Without parameters, it creates a project. */
  WritingBrief: { projectId: string } | undefined;
  WritingOutline: { projectId: string };
  WritingProposal: { projectId: string };
  WritingSuggestions: { projectId: string };
  /** `question` fills the form. */
  Research: { question?: string } | undefined;
  ResearchRun: { jobId: string };
};

export const writingScreens: ScreenLoaders<WritingRoutes> = {
  WritingProject: () => ProjectScreen,
  WritingBrief: () => BriefScreen,
  WritingOutline: () => OutlineScreen,
  WritingProposal: () => ProposalScreen,
  WritingSuggestions: () => SuggestionsScreen,
  Research: () => ResearchScreen,
  ResearchRun: () => ResearchRunScreen,
};
