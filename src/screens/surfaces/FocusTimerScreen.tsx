import type { ReactElement } from 'react';
import { Button, ButtonRow, ListGroup, Screen } from '../../components/common';
import { FocusDial } from '../../components/surfaces/FocusDial';
import { FocusLengthsGroup } from '../../components/surfaces/FocusLengthsGroup';
import { FocusTodoRow } from '../../components/surfaces/FocusTodoRow';
import { NotificationAccessBanner } from '../../components/surfaces/NotificationAccessBanner';
import { finishPhase, isTimerStarted, resetTimer } from '../../domain/surfaces/focusTimer';
import { useFocusTimer } from '../../hooks/surfaces/useFocusTimer';

export function FocusTimerScreen(): ReactElement {
  const { timer, isRunning, changeTimer, toggleTimer } = useFocusTimer();
  const isStarted = isTimerStarted(timer);
  const isBreak = timer.phase !== 'focus';
  const startLabel = isBreak ? 'Start break' : 'Start focusing';

  const footer = (
    <ButtonRow>
      {isBreak && <Button label="Skip break" variant="secondary" onPress={() => changeTimer(finishPhase)} />}
      {!isBreak && isStarted && (
        <Button label="Stop" icon="stop" variant="secondary" onPress={() => changeTimer(resetTimer)} />
      )}
      {isRunning ? (
        <Button label="Pause" icon="pause" onPress={toggleTimer} />
      ) : (
        <Button label={isStarted ? 'Resume' : startLabel} icon="play" onPress={toggleTimer} />
      )}
    </ButtonRow>
  );

  return (
    <Screen title="Focus timer" titleStyle="inline" footer={footer}>
      {isStarted && (
        <NotificationAccessBanner deniedMessage="Notifications are off, so Sheaf can’t tell you when time is up." />
      )}
      <FocusDial timer={timer} />
      <ListGroup>
        <FocusTodoRow />
      </ListGroup>
      <FocusLengthsGroup />
    </Screen>
  );
}
