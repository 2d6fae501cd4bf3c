import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { readString, type BlockBody } from '../../domain/blocks/blockContent';
import { codeLanguageLabels } from '../../domain/blocks/highlightCode';
import { getBlockText } from '../../domain/pages/pageText';
import { useCopyText } from '../../hooks/core/useCopyText';
import { AppText, Icon, IconButton, Touchable } from '../common';

export function CodeHeader({ block, onPressLanguage }: { block: BlockBody; onPressLanguage?(): void }): ReactElement {
  const copyText = useCopyText();
  const language = readString(block.content, 'language');
  const languageName = codeLanguageLabels.get(language) ?? language;
  const label = (
    <AppText variant="label" color="textSecondary" numberOfLines={1}>
      {languageName}
    </AppText>
  );

  const copyCode = (): void => copyText(getBlockText(block), 'Code copied');

  return (
    <View style={styles.header}>
      {onPressLanguage ? (
        <Touchable aria-label={`Language: ${languageName}`} onPress={onPressLanguage} style={styles.language}>
          {label}
          <Icon name="chevron-down" size={16} />
        </Touchable>
      ) : (
        label
      )}
      <IconButton icon="content-copy" label="Copy code" size={17} color="textSecondary" onPress={copyCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  language: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
