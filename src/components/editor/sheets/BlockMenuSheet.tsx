import { groupBy } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { isTextual } from '../../../domain/blocks/blockContent';
import { mergeContent, replaceRange } from '../../../domain/editor/contentEdits';
import { createCaret, type TextRange } from '../../../domain/editor/editTypes';
import { getBlockText } from '../../../domain/pages/pageText';
import type { BlockType } from '../../../domain/records/recordTypes';
import { useListKeys } from '../../../hooks/commands/useListKeys';
import { useActiveBlock } from '../../../hooks/editor/useEditorState';
import { addBlock, convertTargets } from '../../../services/editor/blockCommands';
import { EmptyState, SearchField, Sheet, TileGrid, useSheet, type SheetController } from '../../common';
import { groupTones } from '../kinds/BlockKind';
import { blockKinds, blockTypes, filterBlockTypes } from '../kinds/blockKinds';

interface KindGridsProps {
  types: readonly BlockType[];
  highlightedType?: BlockType;
  onSelect(type: BlockType): void;
}

function KindGrids({ types, highlightedType, onSelect }: KindGridsProps): ReactElement[] {
  return Object.entries(groupBy(types, type => blockKinds[type].group)).map(([groupName, groupTypes]) => (
    <TileGrid
      key={groupName}
      label={groupName}
      tiles={groupTypes.map(type => {
        const { label, icon, group, tone = groupTones[group] } = blockKinds[type];
        return {
          label,
          icon,
          tone,
          detail: type === highlightedType ? 'Press Enter' : undefined,
          onPress: () => onSelect(type),
        };
      })}
    />
  ));
}

interface BlockMenuProps {
  sheet: SheetController;
  query: string;
  onChangeQuery(query: string): void;
  commandRange?: TextRange;
}

function BlockMenu({ sheet, query, onChangeQuery, commandRange }: BlockMenuProps): ReactElement {
  const { session } = useEditor();
  const types = filterBlockTypes(query);

  function selectType(type: BlockType | undefined): void {
    if (!type) return;
    const content = blockKinds[type].createContent?.() ?? { text: '' };
    sheet.close(() => addBlock(session, { type, content }, commandRange));
  }

  const selectedIndex = useListKeys({
    itemCount: types.length,
    resetKey: query,
    onSelect: index => selectType(types[index]),
    onCancel: sheet.close,
  });
  const searchField = (
    <SearchField
      placeholder="Search blocks"
      autoFocus={commandRange !== undefined}
      returnKeyType="done"
      submitBehavior="submit"
      value={query}
      onChangeText={onChangeQuery}
      onSubmitEditing={() => selectType(types[0])}
    />
  );
  return (
    <Sheet sheet={sheet} title="Add a block" isTall header={searchField}>
      <KindGrids types={types} highlightedType={types[selectedIndex ?? -1]} onSelect={selectType} />
      {types.length === 0 && (
        <EmptyState
          icon="magnify"
          title="No such block"
          message="Try “table”, “todo” or “image”."
          action={{ label: 'Back to writing', variant: 'secondary', onPress: sheet.close }}
        />
      )}
    </Sheet>
  );
}

export function BlockMenuSheet({ onClose }: { onClose(): void }): ReactElement {
  const [query, setQuery] = useState('');
  return <BlockMenu sheet={useSheet(onClose)} query={query} onChangeQuery={setQuery} />;
}

interface SlashMenuSheetProps {
  slashOffset: number;
  /** The length of the text that followed the slash. The caret cannot bound the query, as its events arrive late. */
  suffixLength: number;
  onClose(): void;
}

/**
 * The menu that a typed "/" opens. Its query is the block's text after the slash, so keys typed while it opens count,
 * and closing it leaves what was typed.
 */
export function SlashMenuSheet({ slashOffset, suffixLength, onClose }: SlashMenuSheetProps): ReactElement {
  const { session } = useEditor();
  const sheet = useSheet(onClose);
  const block = useActiveBlock();
  const blockText = block ? getBlockText(block) : '';
  const start = slashOffset + 1;
  const end = blockText.length - suffixLength;
  const query = blockText.slice(start, end);
  const isProse = query.startsWith(' ');
  const sheetRef = sheet.ref;

  useEffect(() => {
    if (isProse) sheetRef.current?.hide();
  }, [isProse, sheetRef]);

  function changeQuery(newQuery: string): void {
    if (!block) return;
    const text = replaceRange(blockText, { start, end }, newQuery);
    session.applyTyping(mergeContent(block, { text }), createCaret(block.id, start + newQuery.length));
  }

  return (
    <BlockMenu sheet={sheet} query={query} onChangeQuery={changeQuery} commandRange={{ start: slashOffset, end }} />
  );
}

export function ConvertSheet({ onClose }: { onClose(): void }): ReactElement {
  const { session } = useEditor();
  const sheet = useSheet(onClose);
  return (
    <Sheet sheet={sheet} title="Turn into">
      <KindGrids
        types={blockTypes.filter(isTextual)}
        onSelect={type => sheet.close(() => convertTargets(session, type))}
      />
    </Sheet>
  );
}
