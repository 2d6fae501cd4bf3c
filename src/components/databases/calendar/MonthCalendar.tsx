import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { spacing } from '../../../constants/theme';
import { formatCalendarDay } from '../../../domain/dates/formatDates';
import { AppText, IconButton } from '../../common';
import { CalendarDay, type DayMarking } from './CalendarDay';

interface MonthCalendarProps {
  selectedDay: string | null;
  today: string;
  markings?: Record<string, DayMarking>;
  onSelect(day: string): void;
}

const MONDAY = 1;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
/** The library reads its theme once, so every colour comes from our own components. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayHeader(): ReactElement {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <AppText key={index} variant="caption" color="textSecondary" isCentered style={styles.fill}>
          {initial}
        </AppText>
      ))}
    </View>
  );
}

export function MonthCalendar({ selectedDay, today, markings = {}, onSelect }: MonthCalendarProps): ReactElement {
  // Browsing starts again from each newly selected day.
  const [browsed, setBrowsed] = useState({ selectedDay, day: selectedDay ?? today });
  if (browsed.selectedDay !== selectedDay) setBrowsed({ selectedDay, day: selectedDay ?? today });
  const month = dayjs(browsed.day);
  const showMonth = (day: dayjs.ConfigType): void => setBrowsed({ selectedDay, day: formatCalendarDay(day) });

  const markedDates = { ...markings, [today]: { ...markings[today], today: true } };
  if (selectedDay) markedDates[selectedDay] = { ...markedDates[selectedDay], selected: true };

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.fill}>
          {month.format('MMMM YYYY')}
        </AppText>
        {!month.isSame(today, 'month') && (
          <IconButton
            icon="calendar-today-outline"
            label="This month"
            size={20}
            color="primary"
            onPress={() => showMonth(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label="Previous month"
          color="textSecondary"
          onPress={() => showMonth(month.subtract(1, 'month'))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          color="textSecondary"
          onPress={() => showMonth(month.add(1, 'month'))}
        />
      </View>
      <Calendar
        initialDate={browsed.day}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        theme={CALENDAR_THEME}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        markedDates={markedDates}
        onDayPress={({ dateString }) => onSelect(dateString)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.gutter, paddingRight: 6 },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
});
