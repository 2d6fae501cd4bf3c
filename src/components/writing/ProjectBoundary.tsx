import type { ReactElement } from 'react';
import { useProjectDetail } from '../../hooks/writing/useProjects';
import { openScreen } from '../../navigation/navigator';
import type { ProjectDetail } from '../../services/writing/readProjectDetail';
import { EmptyState, QueryBoundary, Screen } from '../common';

interface ProjectBoundaryProps {
  projectId: string;
  /** Returns the whole screen. */
  children(detail: ProjectDetail): ReactElement;
}

/** Shows a screen of its own while the project loads, fails to load or is deleted. */
export function ProjectBoundary({ projectId, children }: ProjectBoundaryProps): ReactElement {
  const detailQuery = useProjectDetail(projectId);
  if (detailQuery.data) return children(detailQuery.data);
  return (
    <Screen title="Project">
      <QueryBoundary query={detailQuery}>
        {() => (
          <EmptyState
            icon="feather"
            tone="neutral"
            title="This project was deleted"
            message="Restore its page from the trash to bring it back."
            action={{ label: 'Open trash', onPress: () => openScreen('Trash') }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
