import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { getSpanEnd, type Suggestion } from '../../domain/coach/suggestions';
import { EditPreview } from '../ai/EditPreview';
import { AppText, Badge, Button, ButtonRow, Card } from '../common';

interface SuggestionCardProps {
  suggestion: Suggestion;
  onAccept(): void;
  onDismiss(): void;
}

const CONTEXT_LENGTH = 48;

const kindTones: Record<Suggestion['kind'], Tone> = {
  spelling: 'rose',
  grammar: 'rose',
  clarity: 'blue',
  concision: 'teal',
  tone: 'violet',
};

/** Returns the whole words on each side of the span, within its line. */
function getContext(suggestion: Suggestion): { before: string; after: string } {
  const { text } = suggestion.segment;
  const lineStart = text.slice(0, suggestion.start).split('\n').at(-1) ?? '';
  const [lineEnd = ''] = text.slice(getSpanEnd(suggestion)).split('\n', 1);
  return {
    before: lineStart.length > CONTEXT_LENGTH ? `…${lineStart.slice(-CONTEXT_LENGTH).replace(/^\S* /, '')}` : lineStart,
    after: lineEnd.length > CONTEXT_LENGTH ? `${lineEnd.slice(0, CONTEXT_LENGTH).replace(/ \S*$/, '')}…` : lineEnd,
  };
}

export function SuggestionCard({ suggestion, onAccept, onDismiss }: SuggestionCardProps): ReactElement {
  const { kind, original, replacement, reason } = suggestion;

  return (
    <Card>
      <View style={styles.header}>
        <Badge label={upperFirst(kind)} tone={kindTones[kind]} />
        <AppText variant="caption" color="textSecondary" style={styles.reason}>
          {reason}
        </AppText>
      </View>
      <EditPreview original={original} replacement={replacement} {...getContext(suggestion)} />
      <ButtonRow>
        <Button isCompact variant="plain" label="Dismiss" onPress={onDismiss} />
        <Button isCompact variant="secondary" icon="check" label="Accept" onPress={onAccept} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reason: { flex: 1 },
});
