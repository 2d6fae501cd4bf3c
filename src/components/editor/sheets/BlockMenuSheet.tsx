import { groupBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { isTextual } from '../../../domain/blocks/blockContent';
import type { BlockType } from '../../../domain/records/recordTypes';
import { useListKeys } from '../../../hooks/commands/useListKeys';
import { convertTargets, getTargetIds, listConvertibleTargets } from '../../../services/editor/blockCommands';
import { Banner, EmptyState, SearchField, Sheet, TileGrid, useSheet } from '../../common';
import { addBlockOfKind } from '../kinds/addBlockOfKind';
import { blockKinds, blockTypes, filterBlockTypes, getKindTile } from '../kinds/blockKinds';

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
      tiles={groupTypes.map(type => ({
        ...getKindTile(type),
        isHighlighted: type === highlightedType,
        onPress: () => onSelect(type),
      }))}
    />
  ));
}

export function BlockMenuSheet({ onClose }: { onClose(): void }): ReactElement {
  const { session } = useEditor();
  const sheet = useSheet(onClose);
  const [query, setQuery] = useState('');
  const types = filterBlockTypes(query);

  function selectType(type: BlockType | undefined): void {
    if (type) sheet.close(() => addBlockOfKind(session, type));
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
      returnKeyType="done"
      submitBehavior="submit"
      value={query}
      onChangeText={setQuery}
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

export function ConvertSheet({ onClose }: { onClose(): void }): ReactElement {
  const { session } = useEditor();
  const sheet = useSheet(onClose);
  const hasFiles = listConvertibleTargets(session).length < getTargetIds(session).length;
  return (
    <Sheet sheet={sheet} title="Turn into">
      {hasFiles && <Banner tone="primary" icon="paperclip" message="Images, PDFs, audio and video stay as they are." />}
      <KindGrids
        types={blockTypes.filter(isTextual)}
        highlightedType={session.getActiveBlock()?.type}
        onSelect={type => sheet.close(() => convertTargets(session, type))}
      />
    </Sheet>
  );
}
