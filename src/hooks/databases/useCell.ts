import { useWorkspace } from '../../context/WorkspaceContext';
import { getCellValue } from '../../domain/databases/buildRow';
import type { CellValue, DatabaseRow, PropertyDefinition, PropertyType } from '../../domain/databases/databaseTypes';
import { setCellValue } from '../../services/databases/rows';
import { clearUnsavedCell, getCellKey, getUnsavedCells } from '../../services/databases/unsavedCells';
import { useObservable } from '../core/useObservable';
import { useRunOperation } from '../core/useRunOperation';

interface Cell {
  value: CellValue;
  /** What the user typed, when it was invalid or failed to save. */
  unsavedValue: CellValue | undefined;
  saveValue(value: CellValue): void;
  keepUnsavedValue(value: CellValue): void;
  discardUnsavedValue(): void;
}

const TYPED_PROPERTY_TYPES: PropertyType[] = ['text', 'number', 'url'];

export function useCell(row: DatabaseRow, property: PropertyDefinition): Cell {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const unsavedCells = getUnsavedCells(workspace);
  const cellKey = getCellKey(row.id, property.id);
  const keepUnsavedValue = (value: CellValue): void => unsavedCells.setState({ [cellKey]: value });

  async function writeValue(value: CellValue): Promise<void> {
    try {
      await setCellValue(workspace, row.id, property, value);
      clearUnsavedCell(workspace, cellKey);
    } catch (error) {
      if (TYPED_PROPERTY_TYPES.includes(property.type)) keepUnsavedValue(value);
      throw error;
    }
  }

  return {
    value: getCellValue(row, property.id),
    unsavedValue: useObservable(unsavedCells, cells => cells[cellKey] ?? undefined),
    saveValue: value => runOperation(() => writeValue(value)),
    keepUnsavedValue,
    discardUnsavedValue: () => clearUnsavedCell(workspace, cellKey),
  };
}
