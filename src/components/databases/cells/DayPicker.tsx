import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { addDays } from '../../../domain/dates/addDays';
import { formatCalendarDay } from '../../../domain/dates/formatDates';
import { useToday } from '../../../hooks/core/useToday';
import { Card, Chip, DateControl } from '../../common';
import { MonthCalendar } from '../calendar/MonthCalendar';

interface DayPickerProps {
  day: string | null;
  onSelect(day: string): void;
  /** Called by the system picker, which reports each step of a choice, such as a new year. */
  onAdjust(day: string): void;
}

export function DayPicker({ day, onSelect, onAdjust }: DayPickerProps): ReactElement {
  const today = useToday();
  return (
    <View style={styles.picker}>
      <View style={styles.shortcuts}>
        <Chip label="Today" onPress={() => onSelect(today)} />
        <Chip label="Tomorrow" onPress={() => onSelect(addDays(today, 1))} />
        <View style={styles.control}>
          <DateControl
            mode="date"
            accessibilityLabel="Exact date"
            value={dayjs(day ?? today).toDate()}
            onChange={date => onAdjust(formatCalendarDay(date))}
          />
        </View>
      </View>
      <Card isPadded={false} style={styles.calendar}>
        <MonthCalendar selectedDay={day} today={today} onSelect={onSelect} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  control: { marginLeft: 'auto' },
  calendar: { paddingVertical: spacing.xs },
});
