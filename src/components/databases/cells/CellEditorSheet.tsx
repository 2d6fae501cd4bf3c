import type { ReactElement } from 'react';
import type { CellValue, DatabaseRow, PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { hasOptions } from '../../../domain/databases/properties';
import { useCell } from '../../../hooks/databases/useCell';
import { Button, Sheet, useSheet } from '../../common';
import { DayPicker } from './DayPicker';
import { OptionPickerSheet } from './OptionPickerSheet';
import { ValueField } from './ValueField';

interface CellEditorSheetProps {
  databaseId: string;
  row: DatabaseRow;
  property: PropertyDefinition;
  onClose(): void;
}

/** Edits a cell whose editor does not fit in place: options, a date or long text. Each change is saved at once. */
export function CellEditorSheet({ databaseId, row, property, onClose }: CellEditorSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const { value, unsavedValue, saveValue } = useCell(row, property);

  function saveAndClose(newValue: CellValue): void {
    saveValue(newValue);
    sheet.close();
  }

  if (hasOptions(property.type)) {
    return (
      <OptionPickerSheet
        sheet={sheet}
        databaseId={databaseId}
        property={property}
        initialValue={value}
        onSave={saveValue}
      />
    );
  }

  if (property.type === 'date') {
    const clearButton = <Button label="Clear date" variant="secondary" onPress={() => saveAndClose(null)} />;
    return (
      <Sheet sheet={sheet} title={property.name} footer={value !== null && clearButton}>
        <DayPicker day={typeof value === 'string' ? value : null} onSelect={saveAndClose} onAdjust={saveValue} />
      </Sheet>
    );
  }

  return (
    <Sheet sheet={sheet} title="Edit text" footer={<Button label="Done" onPress={sheet.close} />}>
      <ValueField
        autoFocus
        multiline
        label={property.name}
        type={property.type}
        initialValue={value}
        unsavedValue={unsavedValue}
        onSave={saveValue}
      />
    </Sheet>
  );
}
