import type { ReactElement } from 'react';
import { usePlatform } from '../../context/ServicesContext';
import { useColorSchemeName } from '../../context/ThemeContext';
import type { DatePickerProps } from '../../platform/device';

/** The platform's compact date or time picker in the app's colour scheme. */
export function DateControl(props: Omit<DatePickerProps, 'colorScheme'>): ReactElement {
  const { DatePicker } = usePlatform();
  return <DatePicker {...props} colorScheme={useColorSchemeName()} />;
}
