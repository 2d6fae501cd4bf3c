import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { useObservable } from '../../../hooks/core/useObservable';
import { restorePage } from '../../../services/pages/trash';
import { Banner } from '../../common';
import { pageColumnStyle } from '../pageColumnStyle';

/** Reports a failed save, or that the page is in the trash. It stays in view while the page scrolls. */
export function EditorBanner(): ReactElement | null {
  const { session, isReadOnly, runCommand } = useEditor();
  const { autosave } = session.document;
  const hasFailed = useObservable(autosave.status, status => status.hasFailed);
  if (!hasFailed && !isReadOnly) return null;

  return (
    <View style={[pageColumnStyle, styles.banners]}>
      {hasFailed && (
        <Banner
          tone="rose"
          message="Not saved yet. Your text is still here, and Sheaf keeps trying. Check that this device has free space."
          action={{ label: 'Retry', onPress: () => void autosave.flush() }}
        />
      )}
      {isReadOnly && (
        <Banner
          icon="trash-can-outline"
          message="This page is in the trash."
          action={{
            label: 'Restore',
            onPress: () => runCommand(({ workspace, pageId }) => restorePage(workspace, pageId)),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingBottom: spacing.sm },
});
