import type { ReactElement } from 'react';
import { BriefForm } from '../../components/writing/BriefForm';
import { ProjectBoundary } from '../../components/writing/ProjectBoundary';
import { useWorkspace } from '../../context/WorkspaceContext';
import { emptyBriefFields, readBriefFields } from '../../domain/writing/briefFields';
import { goBack, replaceScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { createProject, saveBrief } from '../../services/writing/projectCommands';

export function BriefScreen({ route }: RouteProps<'WritingBrief'>): ReactElement {
  const workspace = useWorkspace();

  if (!route.params) {
    return (
      <BriefForm
        title="New project"
        submitLabel="Create project"
        recoveryKey="brief"
        initialFields={emptyBriefFields}
        onSubmit={async fields =>
          replaceScreen('WritingProject', { projectId: await createProject(workspace, fields) })
        }
      />
    );
  }
  return (
    <ProjectBoundary projectId={route.params.projectId}>
      {({ project }) => (
        <BriefForm
          title="Brief"
          submitLabel="Save brief"
          recoveryKey={`brief:${project.id}`}
          initialFields={readBriefFields(project)}
          onSubmit={fields => saveBrief(workspace, project, fields).then(goBack)}
        />
      )}
    </ProjectBoundary>
  );
}
