import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { fonts, radius } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import { AppText, Touchable } from '../../common';

export interface DayMarking {
  selected?: boolean;
  today?: boolean;
  dots?: { color: string }[];
  /** Follows the date in the accessibility label, such as "2 rows". */
  accessibilityLabel?: string;
}

interface CalendarDayProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?(date?: DateData): void;
}

export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const { selected: isSelected, today: isToday, dots = [] } = marking;
  const labels = [
    dayjs(date?.dateString).format('dddd, D MMMM YYYY'),
    marking.accessibilityLabel,
    isSelected && 'selected',
  ];
  const unselectedColor = isToday ? 'primary' : 'text';

  return (
    <Touchable aria-label={labels.filter(Boolean).join(', ')} onPress={() => onPress?.(date)} style={styles.day}>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          isNumeric
          maxFontSizeMultiplier={1.3}
          color={isSelected ? 'onPrimary' : unselectedColor}
          style={(isSelected || isToday) && styles.emphasized}
        >
          {date?.day}
        </AppText>
        <View style={styles.dots}>
          {dots.map(({ color }, index) => (
            <View key={index} style={[styles.dot, !isSelected && { backgroundColor: color }]} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: { alignSelf: 'stretch', height: 48, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  emphasized: { fontFamily: fonts.semibold },
  dots: { position: 'absolute', bottom: 5, flexDirection: 'row', gap: 2 },
  dot: { width: 4.5, height: 4.5, borderRadius: radius.round, backgroundColor: colors.onPrimary },
}));
