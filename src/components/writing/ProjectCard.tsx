import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { isJobActive } from '../../domain/jobs/jobStatus';
import { formatCount } from '../../domain/text/formatCount';
import { readEditSuggestions } from '../../domain/writing/editSuggestions';
import { countWrittenChapters, type Project } from '../../domain/writing/project';
import { useDetailRoute } from '../../hooks/core/useDetailRoute';
import { useJob } from '../../hooks/jobs/useJobs';
import { openDetail } from '../../navigation/navigator';
import { AppText, Badge, Card, Icon, IconTile, Touchable } from '../common';
import { describeJob } from '../jobs/describeJob';
import { BadgeRow } from '../trackers/BadgeRow';
import { StageBar } from './StageBar';

function describeStage(project: Project): string {
  const chapterCount = formatCount(project.chapters.length, 'chapter');
  const suggestionCount = readEditSuggestions(project).length;
  switch (project.stage) {
    case 'brief':
      return 'No outline yet';
    case 'outline':
      return 'Outline ready to approve';
    case 'drafting':
      return `${countWrittenChapters(project)} of ${chapterCount} written`;
    case 'editing':
      return suggestionCount > 0
        ? `${formatCount(suggestionCount, 'suggestion')} to review`
        : 'Ready for an editing pass';
    case 'done':
      return `Finished · ${chapterCount}`;
  }
}

export function ProjectCard({ project }: { project: Project }): ReactElement {
  const styles = useStyles();
  const { data: job } = useJob(project.jobId);
  const detailRoute = useDetailRoute();
  const isOpen = detailRoute?.name === 'WritingProject' && detailRoute.params.projectId === project.id;

  return (
    <Touchable onPress={() => openDetail('WritingProject', { projectId: project.id })}>
      <Card style={isOpen && styles.open}>
        <View style={styles.header}>
          <IconTile icon="feather" tone={project.stage === 'done' ? 'green' : 'violet'} size={40} />
          <View style={styles.texts}>
            <AppText variant="section" numberOfLines={2}>
              {project.title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {describeStage(project)}
            </AppText>
          </View>
          <Icon name="chevron-right" size={20} />
        </View>
        <View aria-hidden>
          <StageBar project={project} />
        </View>
        {job && (isJobActive(job) || job.status === 'failed') && (
          <BadgeRow>
            <Badge {...describeJob(job)} />
          </BadgeRow>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  open: { borderColor: colors.primary },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
