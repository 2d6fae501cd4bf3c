import { z } from 'zod';
import { deriveId } from '../records/recordIds';
import type { Recording } from '../records/recordTypes';

const detailsSchema = z.object({
  owner: z.string().nullable(),
  /** `YYYY-MM-DD`. */
  dueDate: z.string().nullable(),
  /** When the task was mentioned. */
  startSec: z.number().nullable(),
});

export type ActionItem = { task: string } & z.infer<typeof detailsSchema>;

type ActionItemFields = Pick<Recording, 'actionItems' | 'actionItemDetails'>;

export function readActionItems({ actionItems, actionItemDetails }: ActionItemFields): ActionItem[] {
  const details = z.array(detailsSchema).catch([]).parse(actionItemDetails);
  return actionItems.map((task, index) => ({ task, owner: null, dueDate: null, startSec: null, ...details[index] }));
}

export function buildActionItemFields(items: readonly ActionItem[]): ActionItemFields {
  return {
    actionItems: items.map(item => item.task),
    actionItemDetails: items.map(({ owner, dueDate, startSec }) => ({ owner, dueDate, startSec })),
  };
}

export function formatTodoText({ task, owner }: ActionItem): string {
  return owner ? `${task} (${owner})` : task;
}

/** The id is the same for every press and on every device, so an action item becomes at most one todo. */
export function getTodoBlockId(recordingId: string, item: ActionItem): string {
  return deriveId('actionItemTodo', recordingId, formatTodoText(item).toLowerCase());
}
