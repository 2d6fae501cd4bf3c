import { xor } from 'es-toolkit';
import { useState } from 'react';
import { getTodoBlockId, readActionItems, type ActionItem } from '../../domain/audio/actionItems';
import type { Recording } from '../../domain/records/recordTypes';
import { formatCount } from '../../domain/text/formatCount';
import { addActionItemsAsTodos } from '../../services/audio/meetings';
import { listExistingBlockIds } from '../../services/audio/recordingBlocks';
import { showToast } from '../core/toasts';
import { useReplicaQuery } from '../core/useReplicaQuery';
import { useRunOperation } from '../core/useRunOperation';

export interface ActionItemChoice extends ActionItem {
  blockId: string;
  isAdded: boolean;
  isSelected: boolean;
}

export interface ActionItemSelection {
  choices: ActionItemChoice[];
  selectedCount: number;
  toggleChoice(blockId: string): void;
  addSelectedAsTodos(): void;
}

/** Every action item that is not yet a todo starts selected. */
export function useActionItems(recording: Recording): ActionItemSelection {
  const runOperation = useRunOperation();
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const items = readActionItems(recording).map(item => ({ ...item, blockId: getTodoBlockId(recording.id, item) }));
  const blockIds = items.map(item => item.blockId);
  const { data: addedIds = [] } = useReplicaQuery({
    queryKey: ['addedActionItems', blockIds],
    read: workspace => listExistingBlockIds(workspace, blockIds),
    dependsOn: ({ record }) => blockIds.includes(record.id),
  });

  const choices = items.map(item => {
    const isAdded = addedIds.includes(item.blockId);
    return { ...item, isAdded, isSelected: !isAdded && !deselectedIds.includes(item.blockId) };
  });
  const selectedItems = choices.filter(choice => choice.isSelected);

  return {
    choices,
    selectedCount: selectedItems.length,
    toggleChoice: blockId => setDeselectedIds(ids => xor(ids, [blockId])),
    addSelectedAsTodos: () =>
      runOperation(async workspace => {
        await addActionItemsAsTodos(workspace, recording.id, selectedItems);
        showToast(`${formatCount(selectedItems.length, 'todo')} added to the meeting’s page`, { kind: 'success' });
      }),
  };
}
