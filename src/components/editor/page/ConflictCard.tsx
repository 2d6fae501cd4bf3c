import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { formatRelativeTime } from '../../../domain/dates/formatDates';
import { useBlockConflicts } from '../../../hooks/editor/useEditorQueries';
import { useBlock } from '../../../hooks/editor/useEditorState';
import { resolveConflict, type KeptVersion } from '../../../services/editor/blockVersions';
import { AppText, Button, Icon } from '../../common';
import { VersionPreview } from './VersionPreview';

/** Shows both texts of the page's latest conflict, and lets the user keep either or both. */
export function ConflictCard({ pageId }: { pageId: string }): ReactElement | null {
  const styles = useStyles();
  const { runCommand } = useEditor();
  const { data: conflicts = [] } = useBlockConflicts(pageId);
  const [conflict] = conflicts;
  const block = useBlock(conflict?.blockId ?? '');
  if (!conflict) return null;

  const keepVersion = (kept: KeptVersion): void =>
    runCommand(async session => {
      session.setCaret(null);
      await session.document.autosave.flush();
      await resolveConflict(session.workspace, conflict, kept);
    });

  function renderVersion(label: string, kept: KeptVersion, preview: ReactNode): ReactElement {
    return (
      <View role="group" aria-label={label} style={styles.version}>
        <View style={styles.titleRow}>
          <AppText variant="label" color="textSecondary" style={styles.title}>
            {label}
          </AppText>
          <Button
            label="Keep this"
            variant="plain"
            isCompact
            onPress={() => keepVersion(kept)}
            style={styles.keepButton}
          />
        </View>
        {preview}
      </View>
    );
  }

  const isOnPage = block?.deletedAt === null;
  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="source-branch" size={18} color="amber" />
        <AppText role="alert" variant="secondaryStrong" color="amber" style={styles.title}>
          Edited on two devices
        </AppText>
        {conflicts.length > 1 && (
          <AppText variant="label" color="amber">
            1 of {conflicts.length}
          </AppText>
        )}
      </View>
      {renderVersion(
        'On the page now',
        'current',
        isOnPage ? (
          <VersionPreview version={block} />
        ) : (
          <AppText color="textSecondary">This block was deleted.</AppText>
        ),
      )}
      {renderVersion(
        `Other version · ${formatRelativeTime(conflict.editedAt)}`,
        'other',
        <VersionPreview version={conflict} />,
      )}
      {isOnPage && <Button label="Keep both" isCompact onPress={() => keepVersion('both')} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.sm,
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.amberTint,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  version: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  keepButton: { marginRight: -spacing.md },
}));
