import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { OutlineChapter } from '../../domain/writing/outline';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { discardOutlineEdit, restoreOutlineEdit } from '../../services/writing/outlineCommands';
import type { ProjectDetail } from '../../services/writing/readProjectDetail';
import { AppText, Button, ButtonRow, Card, IconTile } from '../common';

function ChapterVersion({ label, chapter }: { label: string; chapter: Omit<OutlineChapter, 'id'> }): ReactElement {
  return (
    <View accessible style={useStyles().version}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="rowTitle">{chapter.title}</AppText>
      {chapter.plan !== '' && <AppText variant="secondary">{chapter.plan}</AppText>}
    </View>
  );
}

/** Offers the first overwritten chapter of the outline. Renders nothing when there is none. */
export function OutlineConflictCard({
  detail: { project, conflictingEdits },
}: {
  detail: ProjectDetail;
}): ReactElement | null {
  const styles = useStyles();
  const runUndoable = useRunUndoable();
  const [edit] = conflictingEdits;
  if (!edit) return null;
  const currentChapter = project.chapters.find(({ id }) => id === edit.chapterId);

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon="call-split" tone="amber" />
        <AppText role="heading" variant="rowTitle" style={styles.title}>
          Outline edited on two devices
        </AppText>
        {conflictingEdits.length > 1 && (
          <AppText isNumeric variant="caption" color="textSecondary">{`1 of ${conflictingEdits.length}`}</AppText>
        )}
      </View>
      {currentChapter && <ChapterVersion label="In the outline" chapter={currentChapter} />}
      <ChapterVersion label={currentChapter ? 'Other version' : 'Missing from the outline'} chapter={edit} />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={currentChapter ? 'Keep current' : 'Leave out'}
          onPress={() => runUndoable('Other version discarded', workspace => discardOutlineEdit(workspace, edit))}
        />
        <Button
          isCompact
          label={currentChapter ? 'Use other' : 'Add chapter'}
          onPress={() => runUndoable('Outline updated', workspace => restoreOutlineEdit(workspace, project.id, edit))}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  version: { gap: 2, padding: spacing.md, borderRadius: radius.field, backgroundColor: colors.surfaceMuted },
}));
