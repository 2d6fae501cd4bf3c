import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInlinePlainText } from '../../domain/inline/parseInline';
import { openPage } from '../../navigation/navigator';
import type { LocatedSuggestion } from '../../services/writing/suggestionCommands';
import { EditPreview } from '../ai/EditPreview';
import { AppText, Button, ButtonRow, Card, IconButton } from '../common';

interface SuggestionCardProps {
  suggestion: LocatedSuggestion;
  onAccept(): void;
  onReject(): void;
}

export function SuggestionCard({ suggestion, onAccept, onReject }: SuggestionCardProps): ReactElement {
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
      <EditPreview original={original} replacement={replacement} />
      {isOutdated && (
        <AppText variant="caption" color="amber">
          This passage has changed since, so your wording stays.
        </AppText>
      )}
      <ButtonRow>
        <Button isCompact variant="plain" label={isOutdated ? 'Dismiss' : 'Reject'} onPress={onReject} />
        {!isOutdated && <Button isCompact variant="secondary" icon="check" label="Accept" onPress={onAccept} />}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  headings: { flex: 1 },
});
