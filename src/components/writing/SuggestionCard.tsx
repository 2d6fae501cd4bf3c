import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getInlinePlainText } from '../../domain/inline/parseInline';
import { openPage } from '../../navigation/navigator';
import type { LocatedSuggestion } from '../../services/writing/suggestionCommands';
import { AppText, Button, ButtonRow, Card, IconButton } from '../common';

interface SuggestionCardProps {
  suggestion: LocatedSuggestion;
  onAccept(): void;
  onReject(): void;
}

export function SuggestionCard({ suggestion, onAccept, onReject }: SuggestionCardProps): ReactElement {
  const styles = useStyles();
  const { page, blockId, reason, isOutdated } = suggestion;
  const original = getInlinePlainText(suggestion.original);
  const replacement = getInlinePlainText(suggestion.replacement);

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.headings}>
          <AppText variant="rowTitle">{reason}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {page?.title ?? 'Deleted page'}
          </AppText>
        </View>
        {page && (
          <IconButton
            icon="text-search"
            color="textSecondary"
            label="Show in the chapter"
            onPress={() => openPage(page.id, blockId)}
          />
        )}
      </View>
      <View style={styles.versions}>
        <AppText
          aria-label={`Now: ${original}`}
          variant="secondary"
          color="rose"
          style={[styles.version, styles.original]}
        >
          {original}
        </AppText>
        {replacement !== '' && (
          <AppText
            aria-label={`Suggested: ${replacement}`}
            variant="secondary"
            color="green"
            style={[styles.version, styles.replacement]}
          >
            {replacement}
          </AppText>
        )}
      </View>
      {isOutdated && (
        <AppText variant="caption" color="amber">
          You’ve changed this passage since, so your wording stays.
        </AppText>
      )}
      <ButtonRow>
        <Button isCompact variant="secondary" label={isOutdated ? 'Dismiss' : 'Reject'} onPress={onReject} />
        {!isOutdated && <Button isCompact label="Accept" onPress={onAccept} />}
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  headings: { flex: 1 },
  versions: { overflow: 'hidden', borderRadius: radius.tile },
  version: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  original: { backgroundColor: colors.roseTint, textDecorationLine: 'line-through' },
  replacement: { backgroundColor: colors.greenTint },
}));
