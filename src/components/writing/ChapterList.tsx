import { useState, type ReactElement } from 'react';
import { isJobActive } from '../../domain/jobs/jobStatus';
import { formatCount } from '../../domain/text/formatCount';
import { readWritingInput } from '../../domain/writing/writingTasks';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { openPage } from '../../navigation/navigator';
import { resetChapter } from '../../services/writing/outlineCommands';
import type { ChapterDetail, ProjectDetail } from '../../services/writing/readProjectDetail';
import { Button, ListGroup, ListRow, Sheet, useSheet, type ListRowProps } from '../common';
import { StepStatusIcon, type StepStatus } from '../jobs/StepsCard';
import { MarkdownView } from '../markdown/MarkdownView';
import { CHAPTER_TITLE_INSET } from './OutlineList';

interface SavedDraft {
  title: string;
  markdown: string;
}

interface ChapterListProps {
  detail: ProjectDetail;
  /** Handles a long press on a written chapter. */
  onRedo?(chapter: ChapterDetail): void;
}

function DraftSheet({ title, markdown, onClose }: SavedDraft & { onClose(): void }): ReactElement {
  const sheet = useSheet(onClose);
  return (
    <Sheet sheet={sheet} title={`Draft: ${title}`}>
      <MarkdownView markdown={markdown} />
    </Sheet>
  );
}

/** Returns the status of the chapter that the drafting job is at. */
function getDraftingStatus({ job }: ProjectDetail): StepStatus {
  if (!job || readWritingInput(job)?.task.type !== 'draft') return 'pending';
  if (job.status === 'running' || job.status === 'failed') return job.status;
  return isJobActive(job) ? 'paused' : 'pending';
}

export function ChapterList({ detail, onRedo }: ChapterListProps): ReactElement {
  const { project, chapters } = detail;
  const runOperation = useRunOperation();
  const [openDraft, setOpenDraft] = useState<SavedDraft | null>(null);
  const nextChapter = chapters.find(({ status }) => status === 'unwritten');

  function getRowProps(chapter: ChapterDetail): Partial<ListRowProps> {
    switch (chapter.status) {
      case 'written':
        return {
          leading: <StepStatusIcon status="done" />,
          subtitle: `${formatCount(chapter.wordCount, 'word')}${chapter.isRevised ? ' · revised' : ''}`,
          onPress: () => openPage(chapter.id),
          onLongPress: onRedo && (() => onRedo(chapter)),
        };
      case 'deleted': {
        const writeAgain = (): void => runOperation(workspace => resetChapter(workspace, project, chapter.id));
        return {
          leading: <StepStatusIcon status="pending" />,
          subtitle: 'Page deleted',
          control: <Button isCompact variant="plain" label="Write again" onPress={writeAgain} />,
        };
      }
      case 'unwritten': {
        const { title, savedDraft, remainingSteps } = chapter;
        const leading = <StepStatusIcon status={chapter === nextChapter ? getDraftingStatus(detail) : 'pending'} />;
        if (savedDraft === null) return { leading };
        return {
          leading,
          subtitle: remainingSteps[0] ? `Draft saved · ${remainingSteps[0]} next` : 'Draft saved',
          onPress: () => setOpenDraft({ title, markdown: savedDraft }),
        };
      }
    }
  }

  return (
    <>
      <ListGroup dividerInset={CHAPTER_TITLE_INSET}>
        {chapters.map(chapter => (
          <ListRow key={chapter.id} title={chapter.title} {...getRowProps(chapter)} />
        ))}
      </ListGroup>
      {openDraft && <DraftSheet {...openDraft} onClose={() => setOpenDraft(null)} />}
    </>
  );
}
