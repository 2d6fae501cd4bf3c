import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { formatTimesOnDay } from '../../domain/calendar/schedules';
import { openPage } from '../../navigation/navigator';
import type { DayEvent } from '../../services/calendar/listDayEvents';
import { ListRow } from '../common';

export function DayEventRow({ event, day }: { event: DayEvent; day: string }): ReactElement {
  const colors = useColors();
  const { id, pageId, schedule, calendarColor = colors.blue } = event;
  return (
    <ListRow
      leading={<View style={[styles.bar, { backgroundColor: calendarColor }]} />}
      title={schedule.text}
      subtitle={formatTimesOnDay(schedule, day)}
      onPress={pageId ? () => openPage(pageId, id) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  bar: { width: spacing.xs, height: spacing.xxl, marginHorizontal: 10, borderRadius: radius.round },
});
