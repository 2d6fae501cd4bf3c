/** At four bytes a character, a name with its extension stays under the 255-byte limit of phone file systems. */
const MAX_STEM_LENGTH = 60;

/** Returns the lower-case extension of `fileName` without its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /\.([a-z0-9]{1,8})$/i.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function removeFileExtension(fileName: string): string {
  const extension = getFileExtension(fileName);
  return extension === '' ? fileName : fileName.slice(0, -extension.length - 1);
}

/** Returns `fileName` as one path segment that every file system accepts. */
export function sanitizeFileName(fileName: string): string {
  const extension = getFileExtension(fileName);
  const cleanedStem = removeFileExtension(fileName)
    .replace(/[\p{Cc}/\\:*?"<>|]+/gu, ' ')
    .replace(/^[.\s]+/, '');
  const stem = [...cleanedStem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'Untitled';
  return extension === '' ? stem : `${stem}.${extension}`;
}
