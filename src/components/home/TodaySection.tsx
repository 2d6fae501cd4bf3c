import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCalendarDay } from '../../domain/dates/formatDates';
import { useTodosForDay } from '../../hooks/pages/usePageQueries';
import { useDayEvents } from '../../hooks/surfaces/useDayEvents';
import { DayEventRow } from '../calendar/DayEventRow';
import { ListGroup, ListRow, ListSkeleton, QueryBoundary, SectionHeader, ShowMoreButton } from '../common';
import { TodayTodoRow } from './TodayTodoRow';

const TODOS_PER_STEP = 12;
const TITLE_INSET = 50;

export function TodaySection({ nowMs }: { nowMs: number }): ReactElement {
  const today = formatCalendarDay(nowMs);
  const todosQuery = useTodosForDay(today);
  const events = useDayEvents(today);
  const [visibleCount, setVisibleCount] = useState(TODOS_PER_STEP);

  return (
    <QueryBoundary query={todosQuery} loadingState={<ListSkeleton rowCount={2} />}>
      {todos => (
        <View>
          <SectionHeader
            title="Today"
            detail={
              todos.length > 0 ? `${todos.filter(todo => todo.checked).length} of ${todos.length} done` : undefined
            }
          />
          <ListGroup dividerInset={TITLE_INSET}>
            {events.map(event => (
              <DayEventRow key={event.id} event={event} day={today} />
            ))}
            {todos.slice(0, visibleCount).map(todo => (
              <TodayTodoRow key={todo.id} todo={todo} today={today} />
            ))}
            {todos.length > visibleCount && (
              <ShowMoreButton onPress={() => setVisibleCount(visibleCount + TODOS_PER_STEP)} />
            )}
            {todos.length + events.length === 0 && (
              <ListRow
                icon="weather-sunny"
                tone="amber"
                title="Nothing is due today"
                subtitle="Give a todo a due date and it shows up here."
              />
            )}
          </ListGroup>
        </View>
      )}
    </QueryBoundary>
  );
}
