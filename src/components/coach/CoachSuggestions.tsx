import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { formatCount } from '../../domain/text/formatCount';
import { useAiSource } from '../../hooks/ai/useAiSource';
import type { Coach } from '../../hooks/coach/useCoach';
import { AiTaskStatus } from '../ai/AiTaskStatus';
import { SetUpAiBanner } from '../ai/SetUpAi';
import { Banner, Button, GroupLabel } from '../common';
import { SuggestionCard } from './SuggestionCard';

/** Later suggestions appear as earlier ones are decided. */
const MAX_VISIBLE_SUGGESTION_COUNT = 20;

export function CoachSuggestions({ coach }: { coach: Coach }): ReactElement {
  const { task, suggestions } = coach;
  return (
    <>
      <SetUpAiBanner message="Suggestions need AI." />
      <AiTaskStatus task={task} label="Reading your text" />
      {task.state.status === 'done' && suggestions.length === 0 && (
        <Banner tone="green" icon="check-circle-outline" message="No suggestions left to review." />
      )}
      {suggestions.length > 0 && <GroupLabel>{formatCount(suggestions.length, 'suggestion')}</GroupLabel>}
      {suggestions.slice(0, MAX_VISIBLE_SUGGESTION_COUNT).map(suggestion => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          onAccept={() => coach.acceptSuggestion(suggestion)}
          onDismiss={() => coach.dismissSuggestion(suggestion)}
        />
      ))}
    </>
  );
}

export function CheckButton({ coach: { task }, hasValidText }: { coach: Coach; hasValidText: boolean }): ReactElement {
  const { isConfigured } = useAiSource();

  function startCheck(): void {
    Keyboard.dismiss();
    task.startTask();
  }

  return (
    <Button
      label={task.state.status === 'done' ? 'Check again' : 'Check text'}
      disabled={!isConfigured || !hasValidText || task.state.status === 'running'}
      onPress={startCheck}
    />
  );
}
