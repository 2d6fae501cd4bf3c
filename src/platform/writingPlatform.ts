/** A recurring system task that wakes the app while the device charges and has a network. */
export interface OvernightTask {
  /** `runJobs` handles each wake-up of this process. Resolves to false when the system allows no background task. */
  schedule(runJobs: () => Promise<void>): Promise<boolean>;
  cancel(): Promise<void>;
  /** True when a system setting shortens or prevents background work. */
  isRestricted(): Promise<boolean>;
  /** Opens that setting. */
  openSettings(): Promise<void>;
}

export interface WritingPlatform {
  overnightTask: OvernightTask;
}
