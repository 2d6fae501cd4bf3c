import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { usePlatform } from '../../context/ServicesContext';
import { isRightToLeft, type Language } from '../../domain/translator/languages';
import { useCopyText } from '../../hooks/core/useCopyText';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { AppText, Card, IconButton } from '../common';

interface TranslationCardProps {
  text: string;
  language: Language;
  isComplete: boolean;
}

export function TranslationCard({ text, language, isComplete }: TranslationCardProps): ReactElement {
  const { shareSheet } = usePlatform();
  const copyText = useCopyText();
  const runOperation = useRunOperation();

  function shareText(): void {
    runOperation(() => shareSheet.shareText({ title: `${language} translation`, text }));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="primary" style={styles.title}>
          {language}
        </AppText>
        {isComplete && (
          <>
            <IconButton
              icon="content-copy"
              label="Copy translation"
              color="textSecondary"
              size={20}
              onPress={() => copyText(text, 'Translation copied')}
            />
            <IconButton
              icon="export-variant"
              label="Share translation"
              color="textSecondary"
              size={20}
              onPress={shareText}
            />
          </>
        )}
      </View>
      <AppText selectable style={[styles.text, isRightToLeft(language) && styles.rightToLeft]}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
  text: { fontSize: 18, lineHeight: 28 },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
