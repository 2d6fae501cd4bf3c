import { useCallback, useEffect, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';
import { getCellValue } from '../../../domain/databases/buildRow';
import type { CellValue, DatabaseRow, PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { formatCellLabel } from '../../../domain/databases/values/formatCell';
import { getLinkAddress } from '../../../domain/databases/values/typedValues';
import { getPageTitle } from '../../../domain/pages/pageText';
import { showToast } from '../../../hooks/core/toasts';
import { useOpenUrl } from '../../../hooks/core/useOpenUrl';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { setCellValue } from '../../../services/databases/rows';
import { AppText, Checkbox, IconButton, Touchable } from '../../common';
import { CellContent } from './CellContent';
import { InlineCellInput } from './InlineCellInput';

export interface EditedCell {
  rowId: string;
  propertyId: string;
  editor: 'inline' | 'sheet';
  /** Rejected text that the inline editor starts from. */
  draftText?: string;
}

export type SetEditedCell = Dispatch<SetStateAction<EditedCell | null>>;

interface EditableCellProps {
  row: DatabaseRow;
  property: PropertyDefinition;
  today: string;
  /** `page` wraps long values and labels empty ones. */
  layout: 'table' | 'page';
  /** The edited cell, when it is in this row. */
  editedCell: EditedCell | null;
  setEditedCell: SetEditedCell;
}

const MAX_INLINE_TEXT_LENGTH = 60;

function chooseEditor({ type }: PropertyDefinition, value: CellValue): EditedCell['editor'] {
  if (type === 'number' || type === 'url') return 'inline';
  const text = String(value ?? '');
  return type === 'text' && text.length <= MAX_INLINE_TEXT_LENGTH && !text.includes('\n') ? 'inline' : 'sheet';
}

/** Shows a cell and edits it in place. Its parent lays it out as a row, and renders `CellEditorSheet`. */
export function EditableCell({
  row,
  property,
  today,
  layout,
  editedCell,
  setEditedCell,
}: EditableCellProps): ReactElement {
  const runOperation = useRunOperation();
  const openUrl = useOpenUrl();
  const value = getCellValue(row, property.id);
  const label = `${property.name} of ${getPageTitle(row)}`;
  const address = { rowId: row.id, propertyId: property.id };
  const inlineEdit = editedCell?.propertyId === property.id && editedCell.editor === 'inline' ? editedCell : null;

  // Blur can follow a press on another cell, whose edit must continue.
  const endInlineEdit = useCallback(
    () => setEditedCell(currentCell => (currentCell === inlineEdit ? null : currentCell)),
    [inlineEdit, setEditedCell],
  );
  // A row that scrolls out of view is recycled, which removes its input without a blur event.
  useEffect(() => (inlineEdit ? endInlineEdit : undefined), [inlineEdit, endInlineEdit]);

  function saveValue(newValue: CellValue): void {
    runOperation(workspace => setCellValue(workspace, row.id, property, newValue));
  }

  function offerRejectedText(draftText: string, errorMessage: string): void {
    const action = { label: 'Edit', onPress: () => setEditedCell({ ...address, editor: 'inline', draftText }) };
    showToast(`Not saved. ${errorMessage}`, { kind: 'error', action });
  }

  if (property.type === 'checkbox') return <Checkbox label={label} isChecked={value === true} onChange={saveValue} />;

  if (inlineEdit) {
    return (
      <InlineCellInput
        key={row.id}
        label={label}
        type={property.type}
        initialValue={inlineEdit.draftText ?? value}
        onSave={saveValue}
        onReject={offerRejectedText}
        onEnd={endInlineEdit}
      />
    );
  }

  const linkAddress = property.type === 'url' && typeof value === 'string' ? getLinkAddress(value) : null;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${formatCellLabel(value, property, today) || 'empty'}`}
        onPress={() => setEditedCell({ ...address, editor: chooseEditor(property, value) })}
        style={[styles.target, layout === 'table' && property.type === 'number' && styles.endAligned]}
      >
        {value !== null && <CellContent property={property} value={value} today={today} wraps={layout === 'page'} />}
        {value === null && layout === 'page' && (
          <AppText variant="secondary" color="textSecondary">
            Empty
          </AppText>
        )}
      </Touchable>
      {linkAddress !== null && (
        <IconButton
          icon="open-in-new"
          label={`Open ${label}`}
          size={18}
          color="textSecondary"
          onPress={() => openUrl(linkAddress)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  endAligned: { justifyContent: 'flex-end' },
});
