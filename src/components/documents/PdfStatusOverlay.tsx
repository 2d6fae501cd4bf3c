import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { UserFacingError } from '../../domain/errors';
import { useObservable } from '../../hooks/core/useObservable';
import type { PdfReader } from '../../services/documents/PdfReader';
import { EmptyState, ErrorState, TextPromptSheet } from '../common';
import { PdfPageSkeleton } from './PdfPageSkeleton';

/** Covers the engine until the PDF is open, and explains why it cannot be opened. */
export function PdfStatusOverlay({ reader, onShare }: { reader: PdfReader; onShare(): void }): ReactElement {
  const styles = useStyles();
  const { status, error } = useObservable(reader.state, state => state);
  const [isPasswordPromptOpen, setIsPasswordPromptOpen] = useState(false);

  async function submitPassword(password: string): Promise<void> {
    await reader.open(password);
    if (reader.state.getState().status === 'encrypted')
      throw new UserFacingError('That password doesn’t open this PDF.');
  }

  return (
    <>
      {status !== 'opened' && (
        <ScrollView style={[StyleSheet.absoluteFill, styles.overlay]} contentContainerStyle={styles.content}>
          {status === 'opening' && <PdfPageSkeleton />}
          {status === 'encrypted' && (
            <EmptyState
              icon="lock-outline"
              tone="amber"
              title="This PDF is encrypted"
              message="It needs its password to open. Sheaf doesn’t keep the password."
              action={{ label: 'Enter password', onPress: () => setIsPasswordPromptOpen(true) }}
            />
          )}
          {status === 'damaged' && (
            <EmptyState
              icon="file-alert-outline"
              tone="rose"
              title="This PDF is damaged"
              message="The file is incomplete or isn’t a PDF. Download or export it again, then add the new copy."
              action={{ label: 'Open in another app', variant: 'secondary', onPress: onShare }}
            />
          )}
          {status === 'failed' && <ErrorState error={error} onRetry={() => void reader.open()} />}
        </ScrollView>
      )}
      {isPasswordPromptOpen && (
        <TextPromptSheet
          title="Unlock PDF"
          field={{ label: 'PDF password', secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false }}
          submitLabel="Unlock"
          onSubmit={submitPassword}
          onClose={() => setIsPasswordPromptOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.gutter, paddingTop: 0 },
}));
