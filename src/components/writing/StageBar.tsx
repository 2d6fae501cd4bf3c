import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { readEditSuggestions } from '../../domain/writing/editSuggestions';
import { countWrittenChapters, type Project, type WritingStage } from '../../domain/writing/project';
import { AppText, ProgressBar } from '../common';

const STAGE_LABELS = ['Brief', 'Outline', 'Drafts', 'Edit'];
/** A project in the `brief` stage has its brief, so its outline is next. */
const currentIndexes: Record<WritingStage, number> = { brief: 1, outline: 1, drafting: 2, editing: 3, done: 4 };

function getStageFraction(project: Project): number {
  if (project.stage === 'drafting') return countWrittenChapters(project) / (project.chapters.length || 1);
  const isAwaitingReview = project.stage === 'outline' || readEditSuggestions(project).length > 0;
  return isAwaitingReview ? 0.5 : 0;
}

export function StageBar({ project }: { project: Project }): ReactElement {
  const currentIndex = currentIndexes[project.stage];
  return (
    <View style={styles.row}>
      {STAGE_LABELS.map((label, index) => {
        const isCurrent = index === currentIndex;
        return (
          <View key={label} style={styles.stage}>
            <ProgressBar
              label={label}
              fraction={isCurrent ? getStageFraction(project) : Number(index < currentIndex)}
            />
            <AppText variant={isCurrent ? 'label' : 'caption'} color={isCurrent ? 'primary' : 'textSecondary'}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  stage: { flex: 1, gap: spacing.sm },
});
