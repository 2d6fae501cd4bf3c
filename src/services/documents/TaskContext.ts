export interface PageProgress {
  /** The page that is being processed. */
  pageNumber: number;
  pageCount: number;
}

/** Given to work that goes through a document page by page while its screen is open. */
export interface TaskContext {
  signal: AbortSignal;
  onProgress(progress: PageProgress): void;
}
