import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getSourceLanguage, swapLanguages, type TranslatorDraft } from '../../domain/translator/translatorDraft';
import { AppText, Card, Icon, IconButton, Touchable } from '../common';
import { LanguageSheet } from './LanguageSheet';

interface LanguageBarProps {
  draft: TranslatorDraft;
  onChange(fields: Partial<TranslatorDraft>): void;
}

function LanguageButton({ caption, name, onPress }: { caption: string; name: string; onPress(): void }): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant="caption" color="textSecondary" isCentered>
        {caption}
      </AppText>
      <View style={styles.nameRow}>
        <AppText variant="button" color="primary" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} color="primary" />
      </View>
    </Touchable>
  );
}

export function LanguageBar({ draft, onChange }: LanguageBarProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'source' | 'target' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const knownSourceLanguage = getSourceLanguage(draft);
  const isDetected = knownSourceLanguage !== null && draft.sourceLanguage === null;

  return (
    <Card isPadded={false} style={styles.bar}>
      <LanguageButton
        caption={isDetected ? 'Detected' : 'From'}
        name={knownSourceLanguage ?? 'Detect'}
        onPress={() => setOpenSheet('source')}
      />
      <IconButton
        icon="swap-horizontal"
        label="Swap languages"
        variant="muted"
        disabled={knownSourceLanguage === null}
        onPress={() => onChange(swapLanguages(draft))}
      />
      <LanguageButton caption="To" name={draft.targetLanguage} onPress={() => setOpenSheet('target')} />
      {openSheet === 'source' && (
        <LanguageSheet
          title="Translate from"
          selectedLanguage={draft.sourceLanguage}
          onSelect={sourceLanguage => onChange({ sourceLanguage })}
          onDetect={() => onChange({ sourceLanguage: null })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'target' && (
        <LanguageSheet
          title="Translate to"
          selectedLanguage={draft.targetLanguage}
          onSelect={targetLanguage => onChange({ targetLanguage })}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  name: { flexShrink: 1 },
});
