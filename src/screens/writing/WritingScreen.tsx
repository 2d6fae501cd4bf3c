import type { ReactElement } from 'react';
import { DestinationScreen, EmptyState, QueryBoundary } from '../../components/common';
import { SearchButton } from '../../components/search/SearchButton';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { ProjectCard } from '../../components/writing/ProjectCard';
import { useProjects } from '../../hooks/writing/useProjects';
import { openDetail } from '../../navigation/navigator';

const newProjectAction = { label: 'New project', onPress: () => openDetail('WritingBrief') };

export function WritingScreen(): ReactElement {
  const projectsQuery = useProjects();

  return (
    <DestinationScreen
      title="Writing"
      actions={<SearchButton />}
      floatingButton={projectsQuery.data?.length ? newProjectAction : undefined}
    >
      <SyncBanner />
      <QueryBoundary
        query={projectsQuery}
        emptyState={
          <EmptyState
            title="Turn your notes into chapters"
            message="Write a brief, approve an outline, and have it drafted now or overnight."
            action={{ ...newProjectAction, icon: 'plus' }}
          />
        }
      >
        {projects => projects.map(project => <ProjectCard key={project.id} project={project} />)}
      </QueryBoundary>
    </DestinationScreen>
  );
}
