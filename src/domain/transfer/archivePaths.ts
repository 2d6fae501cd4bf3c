import { attempt } from 'es-toolkit';

/** Returns a relative path in NFC, with `/` separators and no `.` or `..` segment. macOS writes names in NFD. */
export function normalizePath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.normalize('NFC').split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

export function joinPath(directory: string, name: string): string {
  return directory === '' ? name : `${directory}/${name}`;
}

export function getDirectory(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function countSegments(path: string): number {
  return path === '' ? 0 : path.split('/').length;
}

/** Returns the deepest directory that contains all `paths`. */
export function getCommonDirectory(paths: readonly string[]): string {
  let directory = getDirectory(paths[0] ?? '');
  for (const path of paths) {
    while (directory !== '' && !path.startsWith(`${directory}/`)) directory = getDirectory(directory);
  }
  return directory;
}

/** Decodes each valid run of percent escapes. A literal percent sign, as in `100%.md`, stays. */
export function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, escapes => attempt(() => decodeURIComponent(escapes))[1] ?? escapes);
}
