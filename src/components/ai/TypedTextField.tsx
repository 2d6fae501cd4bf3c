import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTypedTextError } from '../../domain/text/typedTextLimit';
import { showUndoToast } from '../../hooks/core/toasts';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { Chip, ChipRow, TextField } from '../common';

interface TypedTextFieldProps {
  label: string;
  placeholder: string;
  text: string;
  /** Receives a function of the latest text, because Paste and Undo complete after further typing. */
  onEdit(getNewText: (latestText: string) => string): void;
  onPickPage(): void;
}

/** The input of an AI tool that works on typed text or on a page. */
export function TypedTextField({ label, placeholder, text, onEdit, onPickPage }: TypedTextFieldProps): ReactElement {
  const runOperation = useRunOperation();

  function pasteText(): void {
    runOperation(async ({ platform }) => {
      const pastedText = await platform.clipboard.getText();
      onEdit(latestText => latestText + pastedText);
    });
  }

  function clearText(): void {
    onEdit(() => '');
    showUndoToast('Text cleared', () => onEdit(latestText => text + latestText));
  }

  return (
    <View>
      <TextField
        multiline
        label={label}
        placeholder={placeholder}
        value={text}
        errorMessage={getTypedTextError(text)}
        onChangeText={newText => onEdit(() => newText)}
        style={styles.input}
      />
      <View style={styles.actions}>
        <ChipRow wraps>
          {text === '' ? (
            <Chip icon="content-paste" label="Paste" onPress={pasteText} />
          ) : (
            <Chip icon="close" label="Clear" onPress={clearText} />
          )}
          <Chip icon="file-document-outline" label="Use a page" onPress={onPickPage} />
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 150, maxHeight: 280 },
  actions: { marginTop: 6 },
});
