import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../constants/theme';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { getScanDraftStore, type ScanPage } from '../../services/documents/ScanDraftStore';
import { SectionHeader, SegmentedControl, TextField } from '../common';

const versionOptions = [
  { value: 'recognized', label: 'Keep recognised' },
  { value: 'cleaned', label: 'Accept cleanup' },
] as const;

/** One page's recognized text, with the AI's version beside it once there is one. */
export function ScanTextSection({ page, pageNumber }: { page: ScanPage; pageNumber: number }): ReactElement {
  const runOperation = useRunOperation();
  const updatePage = (fields: Partial<ScanPage>): void =>
    runOperation(workspace => getScanDraftStore(workspace).updatePage(page.id, fields));
  const inputStyle = [styles.input, page.cleanedText !== null && styles.narrowInput];

  return (
    <View style={styles.section}>
      <SectionHeader title={`Page ${pageNumber}`} />
      {page.cleanedText !== null && (
        <SegmentedControl
          options={versionOptions}
          value={page.usesCleanedText ? 'cleaned' : 'recognized'}
          onChange={version => updatePage({ usesCleanedText: version === 'cleaned' })}
        />
      )}
      <View style={styles.columns}>
        <View style={styles.column}>
          <TextField
            multiline
            label="Recognised text"
            placeholder="No text was found. Type it here, or go back and rotate or retake the page."
            value={page.text ?? ''}
            onChangeText={text => updatePage({ text, isTextEdited: true })}
            style={inputStyle}
          />
        </View>
        {page.cleanedText !== null && (
          <View style={styles.column}>
            <TextField
              multiline
              label="AI cleanup"
              value={page.cleanedText}
              onChangeText={cleanedText => updatePage({ cleanedText, isTextEdited: true })}
              style={inputStyle}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  input: { minHeight: 320, maxHeight: 320, lineHeight: typography.body.lineHeight },
  narrowInput: {
    paddingHorizontal: 10,
    fontSize: typography.control.fontSize,
    lineHeight: typography.control.lineHeight,
  },
});
