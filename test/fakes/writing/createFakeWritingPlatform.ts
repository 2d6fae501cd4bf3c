import type { WritingPlatform } from '../../../src/platform/writingPlatform';

export function createFakeWritingPlatform() {
  const overnightTask = {
    /** What the system would call at a wake-up. Null while no task is scheduled. */
    runJobs: null as (() => Promise<void>) | null,
    async schedule(runJobs: () => Promise<void>) {
      overnightTask.runJobs = runJobs;
      return true;
    },
    async cancel() {
      overnightTask.runJobs = null;
    },
    isRestricted: async () => false,
    openSettings: async () => {},
  };
  return { overnightTask } satisfies WritingPlatform;
}
