import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isJobActive } from '../../domain/jobs/jobStatus';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useCommands } from '../../hooks/commands/useCommands';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { goBack, openPage, openScreen } from '../../navigation/navigator';
import { updateProject } from '../../services/writing/projectCommands';
import { startWritingTask, trashProject } from '../../services/writing/projectRuns';
import type { ChapterDetail, ProjectDetail } from '../../services/writing/readProjectDetail';
import { shareManuscript } from '../../services/writing/shareManuscript';
import { MenuSheet, TextPromptSheet, type MenuItem } from '../common';

type ProjectAction = MenuItem & Required<Pick<MenuItem, 'icon'>> & { title: string };

interface ProjectMenu {
  openMenu(): void;
  /** Undefined while no chapter can be redone. */
  openRedo?(chapter: ChapterDetail): void;
  menuElement: ReactElement;
}

/** The project's secondary actions, in a menu and in the command palette. */
export function useProjectMenu({ project, chapters, job, proposal, suggestionCount }: ProjectDetail): ProjectMenu {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const runUndoable = useRunUndoable();
  const [openSheet, setOpenSheet] = useState<'menu' | 'chapters' | null>(null);
  const [redoChapter, setRedoChapter] = useState<ChapterDetail | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const writtenChapters = chapters.filter(({ status }) => status === 'written');
  const isIdle = !proposal && !(job && isJobActive(job));
  const canRevise = useAiSource().isConfigured && isIdle && writtenChapters.length > 0;

  function deleteProject(): void {
    goBack();
    runUndoable('Project moved to the trash', () => trashProject(workspace, project));
  }

  const candidateActions: (ProjectAction | false)[] = [
    {
      icon: 'pencil-outline',
      title: 'Edit brief',
      onPress: () => openScreen('WritingBrief', { projectId: project.id }),
    },
    canRevise && { icon: 'refresh', tone: 'violet', title: 'Redo a chapter', onPress: () => setOpenSheet('chapters') },
    canRevise &&
      project.stage === 'done' && {
        icon: 'spellcheck',
        tone: 'violet',
        title: 'Another editing pass',
        onPress: () => runOperation(() => updateProject(workspace, project.id, { stage: 'editing' })),
      },
    isIdle &&
      project.stage === 'editing' &&
      suggestionCount === 0 && {
        icon: 'check',
        tone: 'green',
        title: 'Mark as finished',
        onPress: () => runOperation(() => updateProject(workspace, project.id, { stage: 'done', jobId: null })),
      },
    writtenChapters.length > 0 && {
      icon: 'export-variant',
      tone: 'blue',
      title: 'Share manuscript',
      subtitle: 'As one Markdown file',
      onPress: () => runOperation(() => shareManuscript(workspace, project)),
    },
    {
      icon: 'file-document-outline',
      tone: 'neutral',
      title: 'Open project page',
      onPress: () => openPage(project.pageId),
    },
    { icon: 'trash-can-outline', title: 'Delete project', isDestructive: true, onPress: deleteProject },
  ];
  const actions = candidateActions.filter(action => action !== false);
  useCommands(
    actions.map(({ title, icon, tone, onPress }) => ({
      id: `project.${title}`,
      title,
      icon,
      tone,
      group: 'Project',
      run: onPress,
    })),
  );

  const menuElement = (
    <>
      {openSheet === 'menu' && <MenuSheet title={project.title} items={actions} onClose={closeSheet} />}
      {openSheet === 'chapters' && (
        <MenuSheet
          title="Redo a chapter"
          items={writtenChapters.map(chapter => ({ title: chapter.title, onPress: () => setRedoChapter(chapter) }))}
          onClose={closeSheet}
        />
      )}
      {redoChapter && (
        <TextPromptSheet
          title={`Redo “${redoChapter.title}”`}
          submitLabel="Redo chapter"
          field={{
            label: 'What should change?',
            placeholder: 'Shorter, and open with an example',
            hint: 'About 1 AI call. You review the new version before it replaces anything.',
            multiline: true,
            submitBehavior: 'blurAndSubmit',
          }}
          onSubmit={instruction =>
            startWritingTask(workspace, project.id, { type: 'redo', chapterId: redoChapter.id, instruction })
          }
          onClose={() => setRedoChapter(null)}
        />
      )}
    </>
  );
  return { openMenu: () => setOpenSheet('menu'), openRedo: canRevise ? setRedoChapter : undefined, menuElement };
}
