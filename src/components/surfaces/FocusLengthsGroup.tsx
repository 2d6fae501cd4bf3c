import { useState, type ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { focusPhaseLabels, focusPhases, isTimerStarted, type FocusPhase } from '../../domain/surfaces/focusTimer';
import { useFocusTimer } from '../../hooks/surfaces/useFocusTimer';
import { ListGroup, ListRow, MenuSheet } from '../common';

const phaseOptions: Record<FocusPhase, { icon: IconName; tone: Tone; minuteChoices: number[] }> = {
  focus: { icon: 'timer-outline', tone: 'primary', minuteChoices: [10, 15, 20, 25, 30, 45, 50, 60, 90] },
  shortBreak: { icon: 'coffee-outline', tone: 'green', minuteChoices: [3, 5, 10, 15] },
  longBreak: { icon: 'walk', tone: 'teal', minuteChoices: [10, 15, 20, 30] },
};

export function FocusLengthsGroup(): ReactElement {
  const { timer, changeTimer } = useFocusTimer();
  const [editedPhase, setEditedPhase] = useState<FocusPhase | null>(null);

  return (
    <>
      <ListGroup label="Lengths">
        {focusPhases.map(phase => (
          <ListRow
            key={phase}
            icon={phaseOptions[phase].icon}
            tone={phaseOptions[phase].tone}
            title={focusPhaseLabels[phase]}
            value={`${timer.minutes[phase]} min`}
            disabled={phase === timer.phase && isTimerStarted(timer)}
            onPress={() => setEditedPhase(phase)}
          />
        ))}
      </ListGroup>
      {editedPhase && (
        <MenuSheet
          title={focusPhaseLabels[editedPhase]}
          items={phaseOptions[editedPhase].minuteChoices.map(minuteCount => ({
            title: `${minuteCount} minutes`,
            isChecked: minuteCount === timer.minutes[editedPhase],
            onPress: () =>
              changeTimer(current => ({ ...current, minutes: { ...current.minutes, [editedPhase]: minuteCount } })),
          }))}
          onClose={() => setEditedPhase(null)}
        />
      )}
    </>
  );
}
