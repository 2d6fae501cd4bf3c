import type { ReactElement } from 'react';
import { AppText, Button, ButtonRow, EmptyState, QueryBoundary, Screen } from '../../components/common';
import { SuggestionCard } from '../../components/writing/SuggestionCard';
import { formatCount } from '../../domain/text/formatCount';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { useSuggestions } from '../../hooks/writing/useProjects';
import { goBack } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import {
  acceptSuggestions,
  rejectSuggestions,
  type LocatedSuggestion,
} from '../../services/writing/suggestionCommands';

/** Each decision brings the next suggestion into the list. */
const MAX_VISIBLE_SUGGESTIONS = 20;

export function SuggestionsScreen({ route }: RouteProps<'WritingSuggestions'>): ReactElement {
  const { projectId } = route.params;
  const suggestionsQuery = useSuggestions(projectId);
  const runUndoable = useRunUndoable();
  const allSuggestions = suggestionsQuery.data ?? [];
  const suggestionCount = allSuggestions.length;

  function acceptWithUndo(suggestions: LocatedSuggestion[]): void {
    const ids = suggestions.map(({ id }) => id);
    runUndoable(ids.length === 1 ? 'Change made' : 'Changes made', workspace =>
      acceptSuggestions(workspace, projectId, ids),
    );
  }

  function rejectWithUndo(suggestions: LocatedSuggestion[]): void {
    const ids = suggestions.map(({ id }) => id);
    runUndoable(`${formatCount(ids.length, 'suggestion')} rejected`, workspace =>
      rejectSuggestions(workspace, projectId, ids),
    );
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Reject all" onPress={() => rejectWithUndo(allSuggestions)} />
      <Button
        icon="check-all"
        label="Accept all"
        disabled={allSuggestions.every(({ isOutdated }) => isOutdated)}
        onPress={() => acceptWithUndo(allSuggestions)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title="Editing pass"
      subtitle={suggestionCount > 0 ? `${formatCount(suggestionCount, 'suggestion')} left` : undefined}
      footer={suggestionCount > 0 && footer}
    >
      <QueryBoundary
        query={suggestionsQuery}
        emptyState={
          <EmptyState
            title="All reviewed"
            message="The changes that you accepted are in your chapters."
            action={{ label: 'Back to project', onPress: goBack }}
          />
        }
      >
        {suggestions => (
          <>
            {suggestions.slice(0, MAX_VISIBLE_SUGGESTIONS).map(suggestion => (
              <SuggestionCard
                key={suggestion.id}
                suggestion={suggestion}
                onAccept={() => acceptWithUndo([suggestion])}
                onReject={() => rejectWithUndo([suggestion])}
              />
            ))}
            {suggestionCount > MAX_VISIBLE_SUGGESTIONS && (
              <AppText isCentered variant="caption" color="textSecondary">
                {suggestionCount - MAX_VISIBLE_SUGGESTIONS} more will show as you decide.
              </AppText>
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
