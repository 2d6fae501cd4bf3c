import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SetUpAiBanner } from '../../components/ai/SetUpAi';
import { IconButton, Screen, SectionHeader } from '../../components/common';
import { JobStepsCard } from '../../components/jobs/JobStepsCard';
import { BriefCard } from '../../components/writing/BriefCard';
import { ChapterList } from '../../components/writing/ChapterList';
import { OutlineConflictCard } from '../../components/writing/OutlineConflictCard';
import { OutlineList } from '../../components/writing/OutlineList';
import { ProjectBoundary } from '../../components/writing/ProjectBoundary';
import { ProjectFooter } from '../../components/writing/ProjectFooter';
import { ProjectStatus } from '../../components/writing/ProjectStatus';
import { StageBar } from '../../components/writing/StageBar';
import { useProjectMenu } from '../../components/writing/useProjectMenu';
import { formatCount } from '../../domain/text/formatCount';
import { isOutlineApproved, writingModes } from '../../domain/writing/project';
import { openScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import type { ProjectDetail } from '../../services/writing/readProjectDetail';

function formatSubtitle({ project, chapters, wordCount }: ProjectDetail): string {
  const parts = [
    writingModes[project.mode].label,
    chapters.length > 0 && formatCount(chapters.length, 'chapter'),
    wordCount > 0 && formatCount(wordCount, 'word') + (project.stage === 'drafting' ? ' so far' : ''),
  ];
  return parts.filter(Boolean).join(' · ');
}

function ProjectView({ detail }: { detail: ProjectDetail }): ReactElement {
  const { project, chapters, job } = detail;
  const { openMenu, openRedo, menuElement } = useProjectMenu(detail);
  const isApproved = isOutlineApproved(project);
  const editOutline = (): void => openScreen('WritingOutline', { projectId: project.id });

  return (
    <Screen
      title={project.title}
      subtitle={formatSubtitle(detail)}
      actions={<IconButton icon="dots-horizontal" label="Project actions" onPress={openMenu} />}
      footer={<ProjectFooter detail={detail} />}
    >
      <StageBar project={project} />
      {project.stage !== 'done' && <SetUpAiBanner message="Outlines and drafts need AI." />}
      <ProjectStatus detail={detail} />
      <OutlineConflictCard detail={detail} />
      {chapters.length > 0 && (
        <View>
          <SectionHeader
            title={isApproved ? 'Chapters' : 'Outline'}
            action={{ label: 'Edit outline', onPress: editOutline }}
          />
          {isApproved ? <ChapterList detail={detail} onRedo={openRedo} /> : <OutlineList chapters={chapters} />}
        </View>
      )}
      {job && job.status !== 'done' && isApproved && <JobStepsCard job={job} isInitiallyExpanded={false} />}
      <BriefCard project={project} />
      {menuElement}
    </Screen>
  );
}

export function ProjectScreen({ route }: RouteProps<'WritingProject'>): ReactElement {
  return (
    <ProjectBoundary projectId={route.params.projectId}>{detail => <ProjectView detail={detail} />}</ProjectBoundary>
  );
}
