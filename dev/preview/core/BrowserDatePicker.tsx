import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { colorSchemes, fonts, radius, sizes, spacing } from '../../../src/constants/theme';
import type { DatePickerProps } from '../../../src/platform/device';

export function BrowserDatePicker({
  mode,
  value,
  onChange,
  accessibilityLabel,
  colorScheme,
}: DatePickerProps): ReactElement {
  const parts = { date: dayjs(value).format('YYYY-MM-DD'), time: dayjs(value).format('HH:mm') };
  const colors = colorSchemes[colorScheme];

  function handleChange(text: string): void {
    const newParts = { ...parts, [mode]: text };
    if (text !== '') onChange(new Date(`${newParts.date}T${newParts.time}`));
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={parts[mode]}
      onChange={event => handleChange(event.target.value)}
      style={{
        colorScheme,
        height: sizes.touchTarget,
        paddingInline: spacing.sm,
        border: 0,
        borderRadius: radius.tile,
        background: colors.surfaceMuted,
        color: colors.text,
        font: `15px ${fonts.regular}`,
      }}
    />
  );
}
