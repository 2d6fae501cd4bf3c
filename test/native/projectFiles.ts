import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/sheaf/notebook';

const GENERATED_DIRECTORY_NAMES = ['Pods', 'build', '.gradle', '.cxx'];

export function readProjectFile(filePath: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Returns the paths under `directory` that match `pattern`, relative to the repository. */
export function listProjectFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true }).flatMap(entry => {
    const entryPath = `${directory}/${entry.name}`;
    if (!entry.isDirectory()) return pattern.test(entryPath) ? [entryPath] : [];
    return GENERATED_DIRECTORY_NAMES.includes(entry.name) ? [] : listProjectFiles(entryPath, pattern);
  });
}

/** Returns the distinct first groups of `pattern` in `filePaths`. It throws on none, so no check passes vacuously. */
export function findMatches(filePaths: string[], pattern: RegExp) {
  const matches = filePaths.flatMap(filePath => [...readProjectFile(filePath).matchAll(pattern)]);
  if (matches.length === 0) throw new Error(`${pattern} matches nothing in ${filePaths.length} files`);
  return [...new Set(matches.map(match => match[1] ?? ''))];
}

export const adapterFiles = listProjectFiles('src/platform/native', /(?<!\.test)\.tsx?$/);
export const swiftFiles = listProjectFiles('ios', /\.swift$/);
export const kotlinFiles = listProjectFiles('android', /\.kt$/);
