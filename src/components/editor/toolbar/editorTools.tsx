import type { IconName } from '../../../constants/icons';
import type { Editor } from '../../../context/EditorContext';
import type { Edit } from '../../../domain/editor/editTypes';
import {
  duplicateBlocks,
  indentBlocks,
  moveBlocksDown,
  moveBlocksUp,
  outdentBlocks,
} from '../../../domain/editor/outlineEdits';
import type { InlineFormat } from '../../../domain/editor/toggleFormat';
import type { Block } from '../../../domain/records/recordTypes';
import { showToast, showUndoToast } from '../../../hooks/core/toasts';
import type { Shortcut } from '../../../navigation/commands/commandTypes';
import {
  convertTargets,
  deleteTargets,
  getTargetIds,
  listConvertibleTargets,
  selectBlocks,
} from '../../../services/editor/blockCommands';
import { copyBlocks } from '../../../services/editor/copyBlocks';
import { formatSelection, insertWebLink, startSuggestion } from '../../../services/editor/inlineCommands';
import { AddressSheet } from '../sheets/AddressSheet';
import { BlockMenuSheet, ConvertSheet } from '../sheets/BlockMenuSheet';
import { openDueDateSheet } from '../sheets/DueDateSheet';
import { openNewFootnote } from '../sheets/FootnoteSheet';

/** A command that the toolbar, the block's menu and the command registry share. */
export interface EditorTool {
  title: string;
  icon: IconName;
  shortcut?: Shortcut;
  /** False when the tool would change nothing. It may read every block, so it is not called for each keystroke. */
  canRun?(editor: Editor): boolean;
  run(editor: Editor): unknown;
}

function defineFormatTool(format: InlineFormat, title: string, icon: IconName, shortcut?: Shortcut): EditorTool {
  return { title, icon, shortcut, run: ({ session }) => formatSelection(session, format) };
}

function defineOutlineTool(
  title: string,
  icon: IconName,
  edit: (blocks: Block[], blockIds: string[]) => Edit | null,
  shortcut?: Shortcut,
): EditorTool {
  const buildEdit = ({ session }: Editor): Edit | null => edit(session.document.listBlocks(), getTargetIds(session));
  return {
    title,
    icon,
    shortcut,
    canRun: editor => Boolean(buildEdit(editor)?.blocks.length),
    run: editor => editor.session.applyEdit(buildEdit(editor)),
  };
}

export const formatTools: EditorTool[] = [
  defineFormatTool('bold', 'Bold', 'format-bold', { key: 'b', modifiers: 'command' }),
  defineFormatTool('italic', 'Italic', 'format-italic', { key: 'i', modifiers: 'command' }),
  defineFormatTool('strikethrough', 'Strikethrough', 'format-strikethrough-variant', {
    key: 'x',
    modifiers: 'commandShift',
  }),
  defineFormatTool('highlight', 'Highlight', 'marker', { key: 'h', modifiers: 'commandShift' }),
  defineFormatTool('code', 'Inline code', 'code-tags', { key: 'e', modifiers: 'command' }),
  {
    title: 'Web link',
    icon: 'link-variant',
    run: ({ session, openSheet }) =>
      openSheet(onClose => (
        <AddressSheet title="Add a link" onSubmit={url => insertWebLink(session, url)} onClose={onClose} />
      )),
  },
  { title: 'Footnote', icon: 'format-annotation-plus', run: openNewFootnote },
  defineFormatTool('math', 'Inline math', 'sigma'),
  { title: 'Tag', icon: 'pound', run: ({ session }) => startSuggestion(session, '#') },
];

export const editorTools = {
  addBlock: {
    title: 'Add a block',
    icon: 'plus-circle',
    run: ({ openSheet }) => openSheet(onClose => <BlockMenuSheet onClose={onClose} />),
  },
  convert: {
    title: 'Turn into',
    icon: 'format-size',
    canRun: ({ session }) => listConvertibleTargets(session).length > 0,
    run: ({ openSheet }) => openSheet(onClose => <ConvertSheet onClose={onClose} />),
  },
  todo: {
    title: 'Make a todo',
    icon: 'checkbox-marked-outline',
    run: ({ session }) => convertTargets(session, 'todo'),
  },
  dueDate: {
    title: 'Due date',
    icon: 'calendar-outline',
    run: editor => openDueDateSheet(editor, getTargetIds(editor.session)[0] ?? ''),
  },
  pageLink: { title: 'Link to a page', icon: 'code-brackets', run: ({ session }) => startSuggestion(session, '[[') },
  indent: defineOutlineTool('Indent', 'format-indent-increase', indentBlocks, { key: ']', modifiers: 'command' }),
  outdent: defineOutlineTool('Outdent', 'format-indent-decrease', outdentBlocks, { key: '[', modifiers: 'command' }),
  moveUp: defineOutlineTool('Move up', 'arrow-up', moveBlocksUp),
  moveDown: defineOutlineTool('Move down', 'arrow-down', moveBlocksDown),
  duplicate: defineOutlineTool('Duplicate', 'content-duplicate', duplicateBlocks, { key: 'd', modifiers: 'command' }),
  select: {
    title: 'Select blocks',
    icon: 'checkbox-multiple-marked-outline',
    run: ({ session }) => selectBlocks(session, getTargetIds(session)),
  },
  selectAll: {
    title: 'Select all',
    icon: 'select-all',
    run: ({ session }) =>
      selectBlocks(
        session,
        session.document.listBlocks().map(block => block.id),
      ),
  },
  copy: {
    title: 'Copy',
    icon: 'content-copy',
    async run({ session }) {
      await copyBlocks(session, getTargetIds(session));
      showToast('Copied as Markdown', { kind: 'success' });
    },
  },
  delete: {
    title: 'Delete',
    icon: 'trash-can-outline',
    run({ session }) {
      deleteTargets(session);
      // While editing continues, the toolbar has Undo.
      if (!session.getActiveBlock()) showUndoToast('Deleted', () => session.undo());
    },
  },
  undo: {
    title: 'Undo',
    icon: 'undo',
    shortcut: { key: 'z', modifiers: 'command' },
    run: ({ session }) => session.undo(),
  },
  redo: {
    title: 'Redo',
    icon: 'redo',
    shortcut: { key: 'z', modifiers: 'commandShift' },
    canRun: ({ session }) => session.state.getState().canRedo,
    run: ({ session }) => session.redo(),
  },
} satisfies Record<string, EditorTool>;
