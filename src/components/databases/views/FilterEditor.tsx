import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { CellValue, PropertyDefinition, ViewFilter } from '../../../domain/databases/databaseTypes';
import { listSelectedOptions } from '../../../domain/databases/options';
import { formatCellLabel } from '../../../domain/databases/values/formatCell';
import { isFilterComplete, operatorLabels, operatorsByType } from '../../../domain/databases/views/filterOperators';
import { addDays } from '../../../domain/dates/addDays';
import { SegmentedControl } from '../../common';
import { DayPicker } from '../cells/DayPicker';
import { OptionList } from '../cells/OptionList';
import { ValueField } from '../cells/ValueField';

interface FilterEditorProps {
  filter: ViewFilter;
  property: PropertyDefinition;
  today: string;
  onChange(fields: Partial<ViewFilter>): void;
}

const CHECKBOX_STATES = [
  { value: 'checked', label: 'Checked' },
  { value: 'unchecked', label: 'Unchecked' },
];

function DayCountField({ filter, property, today, onChange }: FilterEditorProps): ReactElement {
  const isComplete = isFilterComplete(filter, property);
  const lastDay = isComplete
    ? formatCellLabel(addDays(today, Number(filter.value)), property, today)
    : 'that many days ahead';
  return (
    <ValueField
      label="Days from today"
      type="number"
      keyboardType="number-pad"
      hint={`Today through ${lastDay}. The range moves with each new day.`}
      errorMessage={isComplete || filter.value === null ? undefined : 'Enter a whole number from 0 to 36,500.'}
      initialValue={filter.value}
      onSave={value => onChange({ value })}
    />
  );
}

function FilterValueEditor(props: FilterEditorProps): ReactElement | null {
  const { filter, property, onChange } = props;
  const setValue = (value: CellValue): void => onChange({ value });
  if (filter.op === 'isEmpty') return null;
  if (filter.op === 'within') return <DayCountField {...props} />;

  switch (property.type) {
    case 'text':
    case 'url':
    case 'number':
      return (
        <ValueField
          label="Value"
          type={property.type === 'number' ? 'number' : 'text'}
          autoCapitalize="none"
          initialValue={filter.value}
          onSave={setValue}
        />
      );
    case 'date':
      return (
        <DayPicker
          day={typeof filter.value === 'string' ? filter.value : null}
          onSelect={setValue}
          onAdjust={setValue}
        />
      );
    case 'checkbox':
      return (
        <SegmentedControl
          options={CHECKBOX_STATES}
          value={filter.value ? 'checked' : 'unchecked'}
          onChange={state => setValue(state === 'checked')}
        />
      );
    case 'select':
    case 'multiSelect': {
      const allowsMultiple = property.type === 'multiSelect';
      const selectedIds = listSelectedOptions(filter.value, property.options).map(option => option.id);
      return (
        <OptionList
          options={property.options}
          selectedIds={selectedIds}
          allowsMultiple={allowsMultiple}
          onToggle={optionId => setValue(allowsMultiple ? xor(selectedIds, [optionId]) : optionId)}
        />
      );
    }
  }
}

export function FilterEditor(props: FilterEditorProps): ReactElement {
  const { filter, property, onChange } = props;
  const operators = operatorsByType[property.type].map(operator => ({
    value: operator,
    label: operatorLabels[operator],
  }));

  function setOperator(op: string): void {
    // "within" takes a day count, and the other date operators take a day.
    const keepsValue = (op === 'within') === (filter.op === 'within');
    onChange(keepsValue ? { op } : { op, value: null });
  }

  return (
    <>
      {operators.length > 1 && (
        <SegmentedControl<string> options={operators} value={filter.op} onChange={setOperator} />
      )}
      <FilterValueEditor {...props} />
    </>
  );
}
