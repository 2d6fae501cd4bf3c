import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { fonts, spacing, type Tone } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getSpanEnd, type Suggestion } from '../../domain/coach/suggestions';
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
  const styles = useStyles();
  const { kind, original, replacement, reason } = suggestion;
  const { before, after } = getContext(suggestion);
  const description = replacement === '' ? `Remove “${original}”` : `Replace “${original}” with “${replacement}”`;

  return (
    <Card>
      <View style={styles.header}>
        <Badge label={upperFirst(kind)} tone={kindTones[kind]} />
        <AppText variant="caption" color="textSecondary" style={styles.reason}>
          {reason}
        </AppText>
      </View>
      <View accessible role="group" aria-label={description}>
        <AppText style={styles.passage}>
          {before}
          <Text style={styles.original}>{original}</Text>
          {replacement !== '' && ' '}
          <Text style={styles.replacement}>{replacement}</Text>
          {after}
        </AppText>
      </View>
      <ButtonRow>
        <Button isCompact variant="plain" label="Dismiss" onPress={onDismiss} />
        <Button isCompact variant="secondary" icon="check" label="Accept" onPress={onAccept} />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reason: { flex: 1 },
  passage: { lineHeight: 25 },
  original: { color: colors.rose, backgroundColor: colors.roseTint, textDecorationLine: 'line-through' },
  replacement: { color: colors.green, backgroundColor: colors.greenTint, fontFamily: fonts.medium },
}));
