import { useState, type ReactElement } from 'react';
import { spacing } from '../../constants/theme';
import { getTodoTitle } from '../../domain/surfaces/widgetSnapshot';
import { useReplicaQuery } from '../../hooks/core/useReplicaQuery';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useFocusTimer } from '../../hooks/surfaces/useFocusTimer';
import { setTodoChecked } from '../../services/pages/todos';
import { listOpenTodos } from '../../storage/surfaces/todoRepository';
import {
  Button,
  Checkbox,
  EmptyState,
  ListGroup,
  ListRow,
  QueryBoundary,
  SearchField,
  Sheet,
  useSheet,
} from '../common';

interface TodoPickerSheetProps {
  selectedId: string | undefined;
  onSelect(todoId: string | null): void;
  onClose(): void;
}

const TODO_CHOICE_COUNT = 40;

function TodoPickerSheet({ selectedId, onSelect, onClose }: TodoPickerSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const [text, setText] = useState('');
  const todosQuery = useReplicaQuery({
    queryKey: ['openTodos', text],
    read: ({ database }) => listOpenTodos(database, text.trim(), TODO_CHOICE_COUNT),
    dependsOn: ['page', 'block'],
    keepsPreviousData: true,
  });
  const selectTodo = (todoId: string | null): void => sheet.close(() => onSelect(todoId));

  return (
    <Sheet
      sheet={sheet}
      title="Focus on"
      isTall
      header={<SearchField placeholder="Find a todo" value={text} onChangeText={setText} />}
      footer={
        selectedId && <Button label="Focus without a todo" variant="secondary" onPress={() => selectTodo(null)} />
      }
    >
      <QueryBoundary
        query={todosQuery}
        emptyState={
          <EmptyState
            icon="checkbox-marked-outline"
            title={text ? 'No matching todos' : 'No open todos'}
            message={text ? 'Try another word.' : 'Add a todo to any page and it shows up here.'}
          />
        }
      >
        {todos => (
          <ListGroup dividerInset={spacing.lg}>
            {todos.map(todo => (
              <ListRow
                key={todo.id}
                title={getTodoTitle(todo)}
                isChecked={todo.id === selectedId}
                onPress={() => selectTodo(todo.id)}
              />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
    </Sheet>
  );
}

export function FocusTodoRow(): ReactElement {
  const { todo, changeTimer } = useFocusTimer();
  const runOperation = useRunOperation();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <ListRow
        icon="target"
        title={todo ? getTodoTitle(todo) : 'Choose a todo'}
        subtitle={todo ? 'Your focus for this session' : 'Optional'}
        onPress={() => setIsPicking(true)}
        control={
          todo && (
            <Checkbox
              label="Mark done"
              isChecked={todo.checked === true}
              onChange={isChecked => runOperation(workspace => setTodoChecked(workspace, todo.id, isChecked))}
            />
          )
        }
      />
      {isPicking && (
        <TodoPickerSheet
          selectedId={todo?.id}
          onSelect={todoId => changeTimer(timer => ({ ...timer, todoId }))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
