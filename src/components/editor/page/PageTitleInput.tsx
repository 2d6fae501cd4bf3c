import { useState, type ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { INBOX_PAGE_ID } from '../../../domain/pages/inbox';
import type { Page } from '../../../domain/records/recordTypes';
import { useEditorState } from '../../../hooks/editor/useEditorState';
import { selectBlocks } from '../../../services/editor/blockCommands';
import { changeTitleText } from '../../../services/editor/changeTitleText';
import { EditorInput } from '../EditorInput';

export function PageTitleInput({ page, isNew }: { page: Page; isNew?: boolean }): ReactElement {
  const { session, isReadOnly, runCommand } = useEditor();
  const isFocused = useEditorState(state => state.isTitleFocused);
  // The typed title hides the stored one until the input has lost the focus and the store has caught up or moved on.
  const [draft, setDraft] = useState<{ title: string; storedTitleAtBlur?: string } | null>(null);
  if (draft && !isFocused && (page.title === draft.title || page.title !== (draft.storedTitleAtBlur ?? page.title)))
    setDraft(null);

  return (
    <EditorInput
      aria-label="Page title"
      placeholder="Untitled"
      textRole="title"
      autoFocus={isNew}
      readOnly={isReadOnly || page.id === INBOX_PAGE_ID}
      value={draft?.title ?? page.title}
      onChangeText={text => runCommand(() => setDraft({ title: changeTitleText(session, page, text) }))}
      onFocus={() => {
        selectBlocks(session, []);
        session.state.setState({ isTitleFocused: true });
      }}
      onBlur={() => {
        setDraft(typed => typed && { ...typed, storedTitleAtBlur: page.title });
        session.state.setState({ isTitleFocused: false });
        void session.document.autosave.flush();
      }}
    />
  );
}
