import { useState, type ReactElement, type ReactNode } from 'react';
import { useWorkspace } from '../../../context/WorkspaceContext';
import type { PropertyDefinition, SelectOption } from '../../../domain/databases/databaseTypes';
import { getOptionTone, optionColors } from '../../../domain/databases/options';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { useRunUndoable } from '../../../hooks/core/useRunUndoable';
import { moveRecord } from '../../../services/databases/moveRecord';
import { createOption, deleteOption, updateOption } from '../../../services/databases/options';
import { ListGroup, ListRow, MenuSheet, TextPromptSheet, type MenuItem } from '../../common';
import { AddItemRow, PLAIN_ICON_INSET } from '../AddItemRow';
import { OptionColorIcon } from '../cells/OptionList';
import { MoveButtons } from '../MoveButtons';

type OptionSheet = { name: 'new' } | { name: 'menu' | 'rename' | 'color'; option: SelectOption };

/** Adds, renames, recolours, reorders and deletes the options of a select or multi-select. */
export function OptionsEditor({
  databaseId,
  property,
}: {
  databaseId: string;
  property: PropertyDefinition;
}): ReactElement {
  const { options } = property;
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const runUndoable = useRunUndoable();
  const [openSheet, setOpenSheet] = useState<OptionSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function getMenuItems(option: SelectOption): MenuItem[] {
    return [
      { title: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet({ name: 'rename', option }) },
      { title: 'Change colour', icon: 'palette-outline', onPress: () => setOpenSheet({ name: 'color', option }) },
      {
        title: 'Delete option',
        subtitle: 'It is removed from every row',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => runUndoable('Option deleted', () => deleteOption(workspace, option.id)),
      },
    ];
  }

  function getColorItems(option: SelectOption): MenuItem[] {
    return optionColors.map(({ tone, label }) => ({
      title: label,
      icon: 'label',
      tone,
      isChecked: tone === getOptionTone(option),
      onPress: () => runOperation(() => updateOption(workspace, property, option.id, { color: tone })),
    }));
  }

  function renderSheet(sheet: OptionSheet): ReactNode {
    switch (sheet.name) {
      case 'new':
        return (
          <TextPromptSheet
            title="New option"
            field={{ label: 'Name' }}
            submitLabel="Add"
            onSubmit={name => createOption(workspace, { databaseId, propertyId: property.id }, name)}
            onClose={closeSheet}
          />
        );
      case 'menu':
        return <MenuSheet title={sheet.option.name} items={getMenuItems(sheet.option)} onClose={closeSheet} />;
      case 'color':
        return <MenuSheet title="Colour" items={getColorItems(sheet.option)} onClose={closeSheet} />;
      case 'rename':
        return (
          <TextPromptSheet
            title="Rename option"
            field={{ label: 'Name', selectTextOnFocus: true }}
            initialText={sheet.option.name}
            onSubmit={name => updateOption(workspace, property, sheet.option.id, { name })}
            onClose={closeSheet}
          />
        );
    }
  }

  return (
    <>
      <ListGroup label="Options" footnote="Sorts and board columns follow this order." dividerInset={PLAIN_ICON_INSET}>
        {options.map((option, index) => (
          <ListRow
            key={option.id}
            title={option.name}
            leading={<OptionColorIcon option={option} />}
            control={
              <MoveButtons
                itemName={option.name}
                index={index}
                itemCount={options.length}
                onMove={targetIndex =>
                  runOperation(() => moveRecord(workspace, 'propertyOption', options, option.id, targetIndex))
                }
              />
            }
            onPress={() => setOpenSheet({ name: 'menu', option })}
          />
        ))}
        <AddItemRow label="Add option" onPress={() => setOpenSheet({ name: 'new' })} />
      </ListGroup>
      {openSheet && renderSheet(openSheet)}
    </>
  );
}
