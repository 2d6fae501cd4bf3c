import { z } from 'zod';
import type { InboundPayload } from '../../../domain/surfaces/inboundEvents';

/** The ids of the widget and notification actions that make an inbound event. */
export const CHECK_TODO_ACTION = 'checkTodo';
export const CAPTURE_ACTION = 'capture';

const actionDataSchema = z.object({
  storageKey: z.string(),
  blockId: z.string().optional(),
  isChecked: z.boolean().default(true),
});

/** `data` is what the widget or notification was drawn with, and `replyText` is the content of a reply field. */
export function parseSurfaceAction(
  actionId: string | undefined,
  data: unknown,
  replyText: string = '',
): { payload: InboundPayload; storageKey: string } | null {
  const result = actionDataSchema.safeParse(data);
  if (!result.success) return null;
  const { storageKey, blockId, isChecked } = result.data;
  if (actionId === CAPTURE_ACTION) return { storageKey, payload: { type: 'text', text: replyText } };
  if (actionId === CHECK_TODO_ACTION && blockId) return { storageKey, payload: { type: 'todo', blockId, isChecked } };
  return null;
}
