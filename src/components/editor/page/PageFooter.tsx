import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { useColors } from '../../../context/ThemeContext';
import type { Page } from '../../../domain/records/recordTypes';
import { useEditorState } from '../../../hooks/editor/useEditorState';
import { startParagraph } from '../../../services/editor/blockCommands';
import { ErrorState } from '../../common';
import { useBlockTypography } from '../../markdown/blockTypography';
import { BacklinksSection } from '../../search/BacklinksSection';
import { pageColumnStyle } from '../pageColumnStyle';
import { FootnoteList } from './FootnoteList';
import { PageSkeleton } from './PageSkeleton';
import { SubPageList } from './SubPageList';

const END_SPACE_HEIGHT = 220;

/** Everything below the blocks: the space that continues the page, footnotes, sub-pages and backlinks. */
export function PageFooter({ page }: { page: Page }): ReactElement {
  const { session, isReadOnly, runCommand } = useEditor();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { style } = useBlockTypography('text');
  const loadStatus = useEditorState(state => state.loadStatus);
  const isEmpty = useEditorState(({ rows }) => rows.length === 0);
  const continueWriting = (): void => startParagraph(session, 'end');

  if (loadStatus === 'failed') return <ErrorState error={null} onRetry={() => runCommand(() => session.loadPage())} />;
  if (loadStatus !== 'complete') {
    return (
      <View style={pageColumnStyle}>
        <PageSkeleton />
      </View>
    );
  }
  return (
    <View style={pageColumnStyle}>
      <Pressable
        role="button"
        aria-label={isEmpty ? undefined : 'Continue writing'}
        disabled={isReadOnly}
        onPress={continueWriting}
        style={styles.writingArea}
      >
        {isEmpty && (
          <Text style={[style, { color: colors.textSecondary }]}>
            {isReadOnly ? 'This page is empty.' : 'Start writing'}
          </Text>
        )}
      </Pressable>
      <View style={styles.sections}>
        <FootnoteList />
        {!page.isDatabase && <SubPageList pageId={page.id} />}
        <BacklinksSection pageId={page.id} />
      </View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isReadOnly}
        onPress={continueWriting}
        style={{ height: END_SPACE_HEIGHT + insets.bottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  writingArea: { minHeight: sizes.touchTarget, paddingTop: 5 },
  sections: { gap: spacing.lg },
});
