import dayjs from 'dayjs';
import { updateRecord } from '../../domain/records/recordChanges';
import { listDueTodos, type DueTodo } from '../../storage/pages/blockRepository';
import type { Workspace } from '../workspace/Workspace';

/** Returns the todos for the Today list of `day` (`YYYY-MM-DD`), overdue ones included. */
export function listTodosForDay({ database }: Workspace, day: string): Promise<DueTodo[]> {
  return listDueTodos(database, day, dayjs(day).toISOString());
}

export function setTodoChecked({ store }: Workspace, blockId: string, checked: boolean): Promise<void> {
  return store.commitAction('todo.check', [updateRecord('block', blockId, { checked })]);
}
