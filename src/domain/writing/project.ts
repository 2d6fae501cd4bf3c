import type { WritingProject } from '../records/recordTypes';
import type { OutlineChapter } from './outline';

/** A writing project with the title of its page and its parsed outline. */
export interface Project extends WritingProject {
  pageId: string;
  title: string;
  chapters: OutlineChapter[];
}

export type WritingMode = Project['mode'];
export type WritingStage = Project['stage'];
export type ChapterStep = 'draft' | 'critique' | 'revision';

export const writingModes: Record<WritingMode, { label: string; description: string; steps: ChapterStep[] }> = {
  quick: { label: 'Quick', description: 'One draft', steps: ['draft'] },
  balanced: { label: 'Balanced', description: 'A draft and a revision', steps: ['draft', 'revision'] },
  thorough: {
    label: 'Thorough',
    description: 'A draft, a critique and a revision',
    steps: ['draft', 'critique', 'revision'],
  },
};

type ChapterProgress = Pick<Project, 'chapters' | 'chapterPageIds'>;

export function isOutlineApproved({ stage }: Project): boolean {
  return stage !== 'brief' && stage !== 'outline';
}

export function listUnwrittenChapters({ chapters, chapterPageIds }: ChapterProgress): OutlineChapter[] {
  const writtenIds = new Set(chapterPageIds);
  return chapters.filter(({ id }) => !writtenIds.has(id));
}

export function countWrittenChapters(project: ChapterProgress): number {
  return project.chapters.length - listUnwrittenChapters(project).length;
}

/** Returns the stage of `project` once its outline is `chapters`. */
export function getStageForOutline(project: Project, chapters: OutlineChapter[]): WritingStage {
  if (!isOutlineApproved(project)) return 'outline';
  if (listUnwrittenChapters({ ...project, chapters }).length > 0) return 'drafting';
  return project.stage === 'done' ? 'done' : 'editing';
}
