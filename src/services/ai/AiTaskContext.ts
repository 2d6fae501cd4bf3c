/** Passed to an AI task that runs while its screen is open, outside a job. */
export interface AiTaskContext {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}
