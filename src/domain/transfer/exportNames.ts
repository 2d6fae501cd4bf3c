import { getFileExtension, removeFileExtension, sanitizeFileName } from '../media/fileNames';

export const ATTACHMENT_DIRECTORY = 'attachments';
/** An empty entry that marks an archive whose entries are in page order. */
export const EXPORT_MARKER_PATH = '.sheaf-export';

/** Obsidian cannot link to a name with one of these characters. */
const LINK_SYNTAX_PATTERN = /[#^[\]]/g;
const WINDOWS_DEVICE_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

/**
 * Returns a function that turns a file name into one that is portable and, in any letter case, unique in the archive.
 * A link can then name its target without a path.
 */
export function createNameAllocator(): (fileName: string) => string {
  const lastNumbersByName = new Map<string, number>([[`${ATTACHMENT_DIRECTORY}.md`, 1]]);
  return fileName => {
    const safeName = sanitizeFileName(fileName.normalize('NFC').replace(LINK_SYNTAX_PATTERN, ' '));
    const stem = removeFileExtension(safeName)
      .replace(/\s+/g, ' ')
      .replace(/\.(md|markdown|txt)$/i, ' $1')
      .replace(/[. ]+$/, '');
    const formatName = (number: number): string =>
      `${stem}${number === 1 ? '' : ` (${number})`}.${getFileExtension(safeName)}`;

    const firstKey = formatName(1).toLowerCase();
    let number = lastNumbersByName.get(firstKey) ?? (WINDOWS_DEVICE_PATTERN.test(stem) ? 2 : 1);
    while (lastNumbersByName.has(formatName(number).toLowerCase())) number += 1;
    lastNumbersByName.set(formatName(number).toLowerCase(), 1).set(firstKey, number);
    return formatName(number);
  };
}
