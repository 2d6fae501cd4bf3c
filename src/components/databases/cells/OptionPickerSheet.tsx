import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { CellValue, PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { getOptionLookup, listSelectedOptions } from '../../../domain/databases/options';
import { getNameKey } from '../../../domain/databases/properties';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { openScreen } from '../../../navigation/navigator';
import { createOption } from '../../../services/databases/options';
import { AppText, Button, ButtonRow, Icon, ListRow, SearchField, Sheet, type SheetController } from '../../common';
import { AddItemRow } from '../AddItemRow';
import { OptionList } from './OptionList';

interface OptionPickerSheetProps {
  sheet: SheetController;
  databaseId: string;
  property: PropertyDefinition;
  initialValue: CellValue;
  onSave(value: CellValue): void;
}

export function OptionPickerSheet({
  sheet,
  databaseId,
  property,
  initialValue,
  onSave,
}: OptionPickerSheetProps): ReactElement {
  const runOperation = useRunOperation();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState(() =>
    listSelectedOptions(initialValue, property.options).map(({ id }) => id),
  );
  const allowsMultiple = property.type === 'multiSelect';
  const reference = { databaseId, propertyId: property.id };
  const nameKey = getNameKey(searchText);
  const exactMatch = getOptionLookup(property.options).byNameKey.get(nameKey);

  function selectSingleOption(optionId: string | null): void {
    onSave(optionId);
    sheet.close();
  }

  function toggleOption(optionId: string): void {
    if (!allowsMultiple) return selectSingleOption(optionId);
    const optionIds = xor(selectedIds, [optionId]);
    setSelectedIds(optionIds);
    onSave(optionIds.length > 0 ? optionIds : null);
  }

  function submitSearchText(): void {
    if (nameKey === '') return;
    runOperation(async workspace => {
      toggleOption(exactMatch?.id ?? (await createOption(workspace, reference, searchText.trim())));
      setSearchText('');
    });
  }

  const header = (
    <SearchField
      placeholder="Find or add an option"
      autoCapitalize="sentences"
      returnKeyType="done"
      value={searchText}
      onChangeText={setSearchText}
      onSubmitEditing={submitSearchText}
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        label="Edit options"
        variant="secondary"
        onPress={() => sheet.close(() => openScreen('DatabaseProperty', reference))}
      />
      {allowsMultiple && <Button label="Done" onPress={sheet.close} />}
    </ButtonRow>
  );

  return (
    <Sheet sheet={sheet} title={property.name} header={header} footer={footer}>
      {property.options.length === 0 && nameKey === '' ? (
        <AppText color="textSecondary">Type a name to add the first option.</AppText>
      ) : (
        <OptionList
          options={property.options.filter(option => getNameKey(option.name).includes(nameKey))}
          selectedIds={selectedIds}
          allowsMultiple={allowsMultiple}
          onToggle={toggleOption}
        >
          {nameKey === '' && !allowsMultiple && (
            <ListRow
              title="No value"
              leading={<Icon name="label-off-outline" />}
              isChecked={selectedIds.length === 0}
              onPress={() => selectSingleOption(null)}
            />
          )}
          {nameKey !== '' && !exactMatch && (
            <AddItemRow label={`Add “${searchText.trim()}”`} onPress={submitSearchText} />
          )}
        </OptionList>
      )}
    </Sheet>
  );
}
