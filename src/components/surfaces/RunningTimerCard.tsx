import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { describeCycle, focusPhaseLabels, isTimerStarted, type FocusTimer } from '../../domain/surfaces/focusTimer';
import { getTodoTitle } from '../../domain/surfaces/widgetSnapshot';
import { useFocusClock, useFocusTimer } from '../../hooks/surfaces/useFocusTimer';
import { openScreen } from '../../navigation/navigator';
import { AppText, Card, IconButton, IconTile, ListRow } from '../common';

function Clock({ timer }: { timer: FocusTimer }): ReactElement {
  return (
    <AppText variant="section" isNumeric>
      {useFocusClock(timer).clockText}
    </AppText>
  );
}

/** The focus timer on Home. Renders nothing unless it is running or paused. */
export function RunningTimerCard(): ReactElement | null {
  const { timer, todo, isRunning, toggleTimer } = useFocusTimer();
  if (!isTimerStarted(timer)) return null;
  const isFocus = timer.phase === 'focus';

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        leading={
          <IconTile
            icon={isFocus ? 'timer-outline' : 'coffee-outline'}
            tone={isFocus ? 'primary' : 'green'}
            size={36}
          />
        }
        title={focusPhaseLabels[timer.phase]}
        subtitle={isFocus && todo ? getTodoTitle(todo) : describeCycle(timer)}
        lineCount={1}
        trailing={<Clock timer={timer} />}
        onPress={() => openScreen('FocusTimer')}
        control={
          <IconButton
            icon={isRunning ? 'pause' : 'play'}
            label={isRunning ? 'Pause timer' : 'Resume timer'}
            color="primary"
            onPress={toggleTimer}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
