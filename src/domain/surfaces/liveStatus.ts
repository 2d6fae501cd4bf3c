import { z } from 'zod';

export const liveStatusSchema = z.object({
  /** At most one status of each kind shows at a time. */
  kind: z.enum(['recording', 'timer', 'job']),
  title: z.string(),
  detail: z.string(),
  /** The sheaf:// URL that a tap opens. */
  url: z.string(),
  /** From 0 to 1. */
  progress: z.number().optional(),
  /** The system shows the time elapsed since this instant. */
  startedAtMs: z.number().optional(),
  /** The system counts down to this instant. */
  endsAtMs: z.number().optional(),
});

/** Work in progress, as the lock screen, the widgets and the watch show it. */
export type LiveStatus = z.infer<typeof liveStatusSchema>;
