import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { readTranscriptLines, type TranscriptLine } from '../../domain/audio/transcriptLines';
import { formatPlaybackTime } from '../../domain/media/playback';
import type { Recording } from '../../domain/records/recordTypes';
import { editTranscriptLine } from '../../services/audio/meetings';
import { AppText, CardList, IconButton, TextPromptSheet, Touchable } from '../common';

interface TranscriptListProps {
  recording: Recording;
  /** Null until the user plays or seeks. */
  positionSec: number | null;
  onSeek(positionSec: number): void;
}

const ROW_PADDING = 14;

export function TranscriptList({ recording, positionSec, onSeek }: TranscriptListProps): ReactElement {
  const styles = useStyles();
  const workspace = useWorkspace();
  const lines = useMemo(() => readTranscriptLines(recording).map((line, index) => ({ ...line, index })), [recording]);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const currentLine = positionSec === null ? null : lines.filter(line => line.startSec <= positionSec).at(-1);

  function renderLine(line: TranscriptLine & { index: number }): ReactElement {
    const { index } = line;
    return (
      <View style={[styles.row, line === currentLine && styles.currentRow]}>
        <Touchable onPress={() => onSeek(line.startSec)} onLongPress={() => setEditedIndex(index)} style={styles.line}>
          <AppText variant="label" color="primary" isNumeric style={styles.time}>
            {formatPlaybackTime(line.startSec)}
          </AppText>
          <AppText style={styles.text}>{line.text}</AppText>
        </Touchable>
        <IconButton
          icon="pencil-outline"
          label={`Edit line ${index + 1}`}
          color="textSecondary"
          size={18}
          onPress={() => setEditedIndex(index)}
        />
      </View>
    );
  }

  return (
    <>
      <CardList items={lines} getKey={line => String(line.index)} renderRow={renderLine} dividerInset={ROW_PADDING} />
      {editedIndex !== null && (
        <TextPromptSheet
          title="Edit transcript"
          field={{ label: 'What was said', multiline: true, submitBehavior: 'submit' }}
          initialText={lines[editedIndex]?.text}
          onSubmit={text => editTranscriptLine(workspace, recording.id, editedIndex, text)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  currentRow: { backgroundColor: colors.primaryTint },
  line: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: ROW_PADDING,
    paddingVertical: 11,
  },
  time: { paddingTop: 2 },
  text: { flex: 1 },
}));
