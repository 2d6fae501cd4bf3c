import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/text/formatCount';
import type { Project } from '../../domain/writing/project';
import { useRole } from '../../hooks/roles/useRoles';
import { openScreen } from '../../navigation/navigator';
import { AppText, Badge, Card, SectionHeader } from '../common';
import { BadgeRow } from '../trackers/BadgeRow';

export function BriefCard({ project }: { project: Project }): ReactElement {
  const role = useRole(project.roleId);
  const sourceCount = project.sourcePageIds.length + project.sourceTags.length;
  const style = [project.audience, project.tone, role?.name].filter(Boolean).join(' · ');
  const editBrief = (): void => openScreen('WritingBrief', { projectId: project.id });

  return (
    <View>
      <SectionHeader title="Brief" action={{ label: 'Edit brief', onPress: editBrief }} />
      <Card>
        <AppText variant="secondary" numberOfLines={6}>
          {project.brief}
        </AppText>
        {style !== '' && (
          <AppText variant="caption" color="textSecondary">
            {style}
          </AppText>
        )}
        <BadgeRow>
          <Badge tone="neutral" icon="text-long" label={formatCount(project.targetWordCount, 'word')} />
          <Badge
            tone="neutral"
            icon="notebook-outline"
            label={sourceCount > 0 ? formatCount(sourceCount, 'source') : 'All notes'}
          />
        </BadgeRow>
      </Card>
    </View>
  );
}
