import { MAX_MEDIA_BYTES } from '../../constants/limits';
import { UserFacingError } from '../errors';
import { getFileExtension } from '../media/fileNames';
import { assertFileSize } from '../media/fileSizes';
import { getMediaKind } from '../media/mediaTypes';
import { MAX_TEXT_FILE_BYTES } from './importLimits';
import type { SourceFile } from './importTypes';

export type FileKind = 'markdown' | 'delimited' | 'plainText' | 'attachment';

const SYSTEM_FILE_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._|(?:\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;
/** A name with a space is a title, such as ".NET notes". */
const HIDDEN_PATH_PATTERN =
  /^(?:[^/]+\/)*?(?:\.[\w.-]+(?=\/|$)|logseq(?=\/(?:bak\/|version-files\/|[^/]+\.(?:edn|css)$)))/;

const textKindsByExtension = new Map<string, FileKind>([
  ['md', 'markdown'],
  ['markdown', 'markdown'],
  ['csv', 'delimited'],
  ['tsv', 'delimited'],
  ['txt', 'plainText'],
]);

function describeUnsupportedFile(extension: string): string {
  if (['apkg', 'colpkg'].includes(extension)) {
    return 'Sheaf can’t read Anki packages. In Anki, export “Notes in Plain Text” instead.';
  }
  if (['xlsx', 'xls', 'ods', 'numbers'].includes(extension)) {
    return 'Sheaf can’t read workbooks. Save the sheet as CSV instead.';
  }
  if (extension === 'html') return 'Sheaf can’t read web pages. It reads the Markdown and CSV files of an export.';
  return 'Sheaf imports Markdown, text, CSV, images, audio, video and PDFs, but not this kind of file.';
}

/** True for the files that macOS and Windows add to a directory or an archive. */
export function isSystemFile(path: string): boolean {
  return SYSTEM_FILE_PATTERN.test(path);
}

/** Returns the hidden file or settings directory that `path` belongs to, such as `vault/.obsidian`. */
export function findHiddenRoot(path: string): string | undefined {
  return HIDDEN_PATH_PATTERN.exec(path)?.[0];
}

/** Throws the reason when the name or size of `file` rules out its import. */
export function getFileKind({ path, byteCount }: SourceFile): FileKind {
  if (path.includes('\uFFFD')) {
    throw new UserFacingError('The name of this file isn’t UTF-8 text. Rename it, or zip it with another app.');
  }
  const extension = getFileExtension(path);
  const textKind = textKindsByExtension.get(extension);
  if (textKind) {
    assertFileSize(byteCount, MAX_TEXT_FILE_BYTES);
    return textKind;
  }
  if (!getMediaKind({ name: path, mime: '' })) throw new UserFacingError(describeUnsupportedFile(extension));
  if (byteCount === 0) throw new UserFacingError('This file is empty.');
  assertFileSize(byteCount, MAX_MEDIA_BYTES);
  return 'attachment';
}
