import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BlockList } from '../../components/editor/BlockList';
import { EditorProvider } from '../../components/editor/EditorProvider';
import { EditorBanner } from '../../components/editor/page/EditorBanner';
import { EditorHeader } from '../../components/editor/page/EditorHeader';
import { PageFooter } from '../../components/editor/page/PageFooter';
import { PageHeader } from '../../components/editor/page/PageHeader';
import { EditorToolbar } from '../../components/editor/toolbar/EditorToolbar';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Page } from '../../domain/records/recordTypes';
import { useEditorSession } from '../../hooks/editor/useEditorSession';
import { usePagePath } from '../../hooks/pages/usePageQueries';

interface EditorScreenProps {
  page: Page;
  /** The block to scroll to. */
  blockId?: string;
  /** Focuses the title. */
  isNew?: boolean;
}

export function EditorScreen({ page, blockId, isNew }: EditorScreenProps): ReactElement {
  const session = useEditorSession(page.id, blockId);
  const ancestors = usePagePath(page.id).data?.slice(0, -1) ?? [];
  const isTrashed = [...ancestors, page].some(({ deletedAt }) => deletedAt !== null);

  return (
    <View style={useStyles().screen}>
      {session && (
        <EditorProvider key={session.pageId} session={session} isReadOnly={isTrashed}>
          <EditorHeader page={page} ancestors={ancestors} />
          <EditorBanner />
          <BlockList header={<PageHeader page={page} isNew={isNew} />} footer={<PageFooter page={page} />} />
          <EditorToolbar />
        </EditorProvider>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
}));
