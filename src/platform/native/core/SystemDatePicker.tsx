import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { colorSchemes, radius, sizes, spacing, typography } from '../../../constants/theme';
import type { DatePickerProps } from '../../device';

/** iOS has a compact inline picker. Android has only a dialog, so a button opens it. */
export function SystemDatePicker({
  mode,
  value,
  onChange,
  accessibilityLabel,
  colorScheme,
}: DatePickerProps): ReactElement {
  const colors = colorSchemes[colorScheme];
  const onValueChange = (_event: unknown, date: Date): void => onChange(date);

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        display="compact"
        mode={mode}
        value={value}
        onValueChange={onValueChange}
        accentColor={colors.primary}
        themeVariant={colorScheme}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  const text =
    mode === 'date'
      ? value.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' })
      : value.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return (
    <Pressable
      role="button"
      aria-label={`${accessibilityLabel}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ mode, value, onValueChange })}
      style={({ pressed }) => [styles.button, { backgroundColor: pressed ? colors.border : colors.surfaceMuted }]}
    >
      <Text style={[typography.body, { color: colors.text }]}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
});
