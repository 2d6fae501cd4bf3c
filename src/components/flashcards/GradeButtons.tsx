import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, spacing, type Tone } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { getNextIntervalDays, grades, type CardSchedule, type Grade } from '../../domain/flashcards/scheduleReview';
import { formatCount } from '../../domain/text/formatCount';
import { AppText, Touchable } from '../common';

interface GradeButtonsProps {
  schedule: CardSchedule;
  onGrade(grade: Grade): void;
}

const gradeAppearances: Record<Grade, { label: string; tone: Tone }> = {
  0: { label: 'Blank', tone: 'rose' },
  1: { label: 'Wrong', tone: 'rose' },
  2: { label: 'Almost', tone: 'rose' },
  3: { label: 'Hard', tone: 'amber' },
  4: { label: 'Good', tone: 'green' },
  5: { label: 'Easy', tone: 'green' },
};

/** The six grades, each with the interval that it gives. */
export function GradeButtons({ schedule, onGrade }: GradeButtonsProps): ReactElement {
  const colors = useColors();
  return (
    <>
      <AppText variant="caption" color="textSecondary" isCentered>
        How well did you remember?
      </AppText>
      <View style={styles.grid}>
        {grades.map(grade => {
          const { label, tone } = gradeAppearances[grade];
          return (
            <Touchable
              key={grade}
              onPress={() => onGrade(grade)}
              style={[styles.button, { backgroundColor: colors[`${tone}Tint`] }]}
            >
              <AppText variant="secondary" color={tone} isCentered style={styles.label}>
                {`${grade} ${label}`}
              </AppText>
              <AppText variant="caption" color={tone} isCentered>
                {formatCount(getNextIntervalDays(schedule, grade), 'day')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 58,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.button,
  },
  label: { fontFamily: fonts.semibold },
});
