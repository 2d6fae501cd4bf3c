import dayjs from 'dayjs';
import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '../../../constants/theme';
import type { Block } from '../../../domain/records/recordTypes';
import { useStoredBlock } from '../../../hooks/editor/useEditorQueries';
import type { Revision } from '../../../services/editor/blockVersions';
import { AppText, Badge, Button, Card } from '../../common';
import { VersionPreview } from './VersionPreview';

interface RevisionCardProps {
  revision: Revision;
  /** `liveBlock` is null when the revision's block is no longer on the page. */
  onRestore(liveBlock: Block | null): void;
}

const reasonBadges: Record<Revision['reason'], { label: string; tone: Tone }> = {
  edit: { label: 'Edited', tone: 'primary' },
  deletion: { label: 'Deleted', tone: 'rose' },
  conflict: { label: 'Conflict', tone: 'amber' },
};

export function RevisionCard({ revision, onRestore }: RevisionCardProps): ReactElement {
  const { data: block } = useStoredBlock(revision.blockId);
  const liveBlock = block?.deletedAt === null ? block : null;
  const isCurrent = liveBlock?.type === revision.type && isEqual(liveBlock.content, revision.content);
  const time = dayjs(revision.createdAt);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge {...reasonBadges[revision.reason]} />
        <AppText variant="caption" color="textSecondary" isNumeric style={styles.time}>
          {time.format(time.isSame(dayjs(), 'year') ? 'MMM D, HH:mm' : 'MMM D, YYYY')}
        </AppText>
        {isCurrent ? (
          <Badge label="On the page" tone="green" icon="check" />
        ) : (
          <Button
            label="Restore"
            variant="plain"
            isCompact
            onPress={() => onRestore(liveBlock)}
            style={styles.button}
          />
        )}
      </View>
      <VersionPreview version={revision} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: spacing.md, paddingTop: spacing.xs },
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flex: 1 },
  button: { marginRight: -spacing.md },
});
