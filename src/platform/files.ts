/** A file in this app's own storage. */
export interface LocalFile {
  path: string;
  /** The name that the user sees, with its extension. */
  name: string;
  mime: string;
}

export interface FileEntry {
  path: string;
  name: string;
  byteCount: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** A `FormData`. React Native's also accepts a file reference as `value`. */
interface MultipartForm {
  append(fieldName: string, value: unknown, fileName?: string): void;
}

export interface DownloadRequest {
  url: string;
  headers?: Record<string, string>;
  destinationPath: string;
  signal: AbortSignal;
  /** `totalBytes` is null when the server sends no length. */
  onProgress(receivedBytes: number, totalBytes: number | null): void;
}

/**
 * Paths are absolute, and iOS changes their prefix with each app update, so persist only relative paths.
 * Every write creates the parent directory and replaces an existing file.
 */
export interface FileStore {
  persistentDirectory: string;
  /** The system may empty it while the app is not running. */
  temporaryDirectory: string;
  exists(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  /** Lists the files directly in `directory`. A missing directory is empty. */
  listFiles(directory: string): Promise<FileEntry[]>;
  createDirectory(directory: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** `range` must start inside the file, and is cut at its end. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** As `readBytes`, for data that is forwarded as text. It skips a decoding pass in JavaScript. */
  readBase64(path: string, range?: ByteRange): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Reads a file that ships with the app. `assetPath` is relative to assets/. */
  readAssetBytes(assetPath: string): Promise<Uint8Array>;
  /** Returns a URI for `Image` and the players. */
  getUri(path: string): Promise<string>;
  /** Adds `file` to a multipart request. The system reads it, so its bytes never enter JavaScript. */
  appendToForm(form: MultipartForm, fieldName: string, file: LocalFile): Promise<void>;
  /** Writes the response body only for a 2xx status. Rejects when the connection fails or `signal` aborts. */
  download(request: DownloadRequest): Promise<{ statusCode: number }>;
}

/** A copy in temporary storage, which the caller may move or delete. */
export interface PickedFile extends LocalFile {
  byteCount: number;
}

export type CaptureKind = 'image' | 'video';

export interface CaptureOptions {
  kind: CaptureKind;
  /** A photo is scaled down until its longer side has at most this many pixels. */
  maxDimension?: number;
}

export type DocumentType = 'image' | 'audio' | 'video' | 'pdf' | 'text' | 'zip' | 'json' | 'any';

export interface DocumentPickerOptions {
  types: DocumentType[];
  allowsMultiple?: boolean;
  /** A larger file rejects with `FileTooLargeError` before it is copied. */
  maxBytes?: number;
}

/** Each picker resolves to an empty list when the user cancels. */
export interface FilePickers {
  pickFromLibrary(options: CaptureOptions & { allowsMultiple?: boolean }): Promise<PickedFile[]>;
  /** The caller requests the camera permission first. */
  captureWithCamera(options: CaptureOptions): Promise<PickedFile[]>;
  pickDocuments(options: DocumentPickerOptions): Promise<PickedFile[]>;
}

/** Dismissing the sheet is not an error. */
export interface ShareSheet {
  shareText(content: { title: string; text: string }): Promise<void>;
  /** Shares a copy named `file.name`, so the caller may delete its own afterwards. */
  shareFile(file: LocalFile): Promise<void>;
}

/** Holds the copy of the file that was shared last. */
export function getSharedCopyDirectory(files: FileStore): string {
  return `${files.temporaryDirectory}/shared`;
}
