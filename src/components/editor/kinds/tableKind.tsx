import { useState, type ReactElement } from 'react';
import type { IconName } from '../../../constants/icons';
import { useEditor } from '../../../context/EditorContext';
import { readTableRows } from '../../../domain/blocks/blockContent';
import { mergeContent } from '../../../domain/editor/contentEdits';
import { diffText } from '../../../domain/editor/diffText';
import {
  deleteColumn,
  deleteRow,
  insertColumnAfter,
  insertRowBelow,
  moveToNextCell,
  setCellText,
  type CellPosition,
  type TableState,
} from '../../../domain/editor/tableEdits';
import { useIsActive } from '../../../hooks/editor/useEditorState';
import { updateBlockContent } from '../../../services/editor/blockCommands';
import { bindLinksByTitle, focusBlock } from '../../../services/editor/linkBinding';
import { Chip, ChipRow } from '../../common';
import { TableGrid } from '../../markdown/TableGrid';
import { TableCell } from '../blocks/TableCell';
import type { BlockKind, BlockViewProps } from './BlockKind';

type TableEdit = (table: TableState) => TableState;

const tableTools: { label: string; accessibilityLabel: string; icon: IconName; edit: TableEdit }[] = [
  { label: 'Row', accessibilityLabel: 'Add row', icon: 'plus', edit: insertRowBelow },
  { label: 'Column', accessibilityLabel: 'Add column', icon: 'plus', edit: insertColumnAfter },
  { label: 'Row', accessibilityLabel: 'Delete row', icon: 'minus', edit: deleteRow },
  { label: 'Column', accessibilityLabel: 'Delete column', icon: 'minus', edit: deleteColumn },
];

function TableBlock({ block }: BlockViewProps): ReactElement {
  const { session, runCommand } = useEditor();
  const isActive = useIsActive(block.id);
  const [position, setPosition] = useState<CellPosition>({ rowIndex: 0, columnIndex: 0 });
  const rows = readTableRows(block.content);
  // An undo can remove the active cell.
  const table: TableState = {
    rows,
    rowIndex: Math.min(position.rowIndex, rows.length - 1),
    columnIndex: Math.min(position.columnIndex, (rows[0]?.length ?? 1) - 1),
  };

  function editTable(edit: TableEdit): void {
    const { rows: editedRows, ...editedPosition } = edit(table);
    setPosition(editedPosition);
    updateBlockContent(session, block.id, { rows: editedRows });
  }

  function changeCellText(cell: CellPosition, source: string, text: string): void {
    if (diffText(source, text, source.length).insertedText === '\n') return editTable(moveToNextCell);
    const typedBlock = mergeContent(block, { rows: setCellText({ rows, ...cell }, text) });
    session.applyTyping(typedBlock);
    bindLinksByTitle(session, [typedBlock]);
  }

  return (
    <>
      <TableGrid
        rows={rows}
        activeRowIndex={table.rowIndex}
        renderCell={(source, rowIndex, columnIndex) => (
          <TableCell
            block={block}
            source={source}
            label={`Row ${rowIndex + 1}, column ${columnIndex + 1}`}
            isHeader={rowIndex === 0}
            isTableActive={isActive}
            isActive={isActive && rowIndex === table.rowIndex && columnIndex === table.columnIndex}
            onActivate={() => {
              setPosition({ rowIndex, columnIndex });
              focusBlock(session, block.id);
            }}
            onChangeText={text => runCommand(() => changeCellText({ rowIndex, columnIndex }, source, text))}
          />
        )}
      />
      {isActive && (
        <ChipRow>
          {tableTools.map(({ edit, ...chipProps }) => (
            <Chip key={chipProps.accessibilityLabel} {...chipProps} onPress={() => runCommand(() => editTable(edit))} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

export const tableKind: BlockKind = {
  label: 'Table',
  icon: 'table',
  group: 'Research',
  keywords: 'grid rows',
  createContent: () => ({ rows: Array.from({ length: 3 }, () => ['', '', '']) }),
  View: TableBlock,
};
