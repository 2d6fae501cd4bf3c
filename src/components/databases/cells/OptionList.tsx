import type { ReactElement, ReactNode } from 'react';
import type { SelectOption } from '../../../domain/databases/databaseTypes';
import { getOptionTone } from '../../../domain/databases/options';
import { Checkbox, Icon, ListGroup, ListRow } from '../../common';
import { PLAIN_ICON_INSET } from '../AddItemRow';

interface OptionListProps {
  options: readonly SelectOption[];
  selectedIds: readonly string[];
  allowsMultiple: boolean;
  onToggle(optionId: string): void;
  /** Further rows. */
  children?: ReactNode;
}

export function OptionColorIcon({ option }: { option: Pick<SelectOption, 'color'> }): ReactElement {
  return <Icon name="label" color={getOptionTone(option)} />;
}

export function OptionList({
  options,
  selectedIds,
  allowsMultiple,
  onToggle,
  children,
}: OptionListProps): ReactElement {
  return (
    <ListGroup dividerInset={PLAIN_ICON_INSET}>
      {options.map(option => {
        const isSelected = selectedIds.includes(option.id);
        const toggleOption = (): void => onToggle(option.id);
        return (
          <ListRow
            key={option.id}
            title={option.name}
            leading={<OptionColorIcon option={option} />}
            isChecked={allowsMultiple ? undefined : isSelected}
            control={allowsMultiple && <Checkbox label={option.name} isChecked={isSelected} onChange={toggleOption} />}
            onPress={toggleOption}
          />
        );
      })}
      {children}
    </ListGroup>
  );
}
