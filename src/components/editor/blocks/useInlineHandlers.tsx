import type { ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { formatFootnoteMarker, getBoundId } from '../../../domain/inline/bindings';
import type { Block } from '../../../domain/records/recordTypes';
import { useEditorState } from '../../../hooks/editor/useEditorState';
import { openPage } from '../../../navigation/navigator';
import { openTag } from '../../../navigation/openTag';
import { bindLinkTarget } from '../../../services/editor/inlineCommands';
import { createPage } from '../../../services/pages/createPage';
import { findPageByTitle } from '../../../storage/pages/linkedPageRepository';
import { ConfirmSheet } from '../../common';
import { FootnoteMarker } from '../../markdown/FootnoteMarker';
import type { InlineHandlers } from '../../markdown/InlineText';
import { openFootnote } from '../sheets/FootnoteSheet';

function NumberedFootnoteMarker({ footnoteId }: { footnoteId: string }): ReactElement {
  const editor = useEditor();
  const number = useEditorState(({ footnoteIds }) => footnoteIds.indexOf(footnoteId) + 1);
  return <FootnoteMarker label={String(number)} onPress={() => openFootnote(editor, footnoteId)} />;
}

/** What a press on a link, tag or footnote marker in `block` does. */
export function useInlineHandlers(block: Block): InlineHandlers {
  const { session, isReadOnly, runCommand, openSheet } = useEditor();
  const { workspace } = session;

  async function linkToPage(target: string, pageId: string): Promise<void> {
    bindLinkTarget(session, block.id, target, pageId);
    await session.document.autosave.flush();
    openPage(pageId);
  }

  async function openMissingLink(target: string): Promise<void> {
    const page = await findPageByTitle(workspace.database, target);
    if (page) return linkToPage(target, page.id);
    openSheet(onClose => (
      <ConfirmSheet
        title={`Create “${target}”?`}
        message="No page has this title yet."
        confirmLabel="Create page"
        onConfirm={() => runCommand(async () => linkToPage(target, await createPage(workspace, { title: target })))}
        onClose={onClose}
      />
    ));
  }

  return {
    onPressTag: openTag,
    onPressMissingLink: isReadOnly ? undefined : target => runCommand(() => openMissingLink(target)),
    renderFootnote(label) {
      const footnoteId = getBoundId(block.content, 'footnotes', label);
      return footnoteId ? <NumberedFootnoteMarker footnoteId={footnoteId} /> : formatFootnoteMarker(label);
    },
  };
}
