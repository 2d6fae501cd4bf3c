import { useCallback, useEffect, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';
import type { CellValue, DatabaseRow, PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { formatCellLabel } from '../../../domain/databases/values/formatCell';
import { getLinkAddress } from '../../../domain/databases/values/typedValues';
import { getPageTitle } from '../../../domain/pages/pageText';
import { showToast } from '../../../hooks/core/toasts';
import { useOpenUrl } from '../../../hooks/core/useOpenUrl';
import { useCell } from '../../../hooks/databases/useCell';
import { AppText, Checkbox, IconButton, Touchable } from '../../common';
import { CellContent } from './CellContent';
import { CellWarning, type CellWarningProps } from './CellWarning';
import { InlineCellInput } from './InlineCellInput';

export interface EditedCell {
  rowId: string;
  propertyId: string;
  editor: 'inline' | 'sheet';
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

function buildWarning(unsavedValue: CellValue | undefined, unconvertedText?: string): CellWarningProps | null {
  if (unsavedValue !== undefined) return { text: String(unsavedValue), reason: 'Not saved' };
  return unconvertedText === undefined ? null : { text: unconvertedText, reason: 'Doesn’t fit' };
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
  const openUrl = useOpenUrl();
  const { value, unsavedValue, saveValue, keepUnsavedValue, discardUnsavedValue } = useCell(row, property);
  const unconvertedText = row.unconvertedTexts?.[property.id];
  const warning = buildWarning(unsavedValue, unconvertedText);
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

  function keepRejectedText(text: string, errorMessage: string): void {
    keepUnsavedValue(text);
    showToast(`Not saved. ${errorMessage}`, {
      kind: 'error',
      action: { label: 'Discard', onPress: discardUnsavedValue },
    });
  }

  if (property.type === 'checkbox') {
    return (
      <>
        <Checkbox label={label} isChecked={value === true} onChange={saveValue} />
        {warning && <CellWarning {...warning} />}
      </>
    );
  }

  if (inlineEdit) {
    return (
      <InlineCellInput
        key={row.id}
        label={label}
        type={property.type}
        initialValue={unconvertedText ?? value}
        unsavedValue={unsavedValue}
        onSave={saveValue}
        onReject={keepRejectedText}
        onEnd={endInlineEdit}
      />
    );
  }

  const isEndAligned = layout === 'table' && property.type === 'number';
  const valueLabel = formatCellLabel(value, property, today) || 'empty';
  const linkAddress = property.type === 'url' && typeof value === 'string' ? getLinkAddress(value) : null;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${warning ? `${warning.text}, ${warning.reason}` : valueLabel}`}
        onPress={() => setEditedCell({ ...address, editor: chooseEditor(property, unsavedValue ?? value) })}
        style={[styles.target, isEndAligned && styles.endAligned]}
      >
        {warning && <CellWarning {...warning} isEndAligned={isEndAligned} />}
        {!warning && value !== null && (
          <CellContent property={property} value={value} today={today} wraps={layout === 'page'} />
        )}
        {!warning && value === null && layout === 'page' && (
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
