import { minBy } from 'es-toolkit';
import { countSegments, getBaseName, getCommonDirectory, getDirectory, joinPath, normalizePath } from './archivePaths';
import { MAX_DIRECTORY_DEPTH } from './importLimits';

/** Ranks `path` by the directories that it shares with `sourcePath`, then by its own depth. Lower is nearer. */
function getDistance(path: string, sourcePath: string): number {
  return countSegments(path) - MAX_DIRECTORY_DEPTH * countSegments(getCommonDirectory([path, sourcePath]));
}

/** Resolves the targets of links to files, in any letter case. */
export class PathIndex<Value> {
  private readonly valuesByPath = new Map<string, Value>();
  private readonly pathsByBaseName = new Map<string, string[]>();

  addPath(path: string, value: Value): void {
    const key = path.toLowerCase();
    if (this.valuesByPath.has(key)) return;
    this.valuesByPath.set(key, value);
    const paths = this.pathsByBaseName.get(getBaseName(key));
    if (paths) paths.push(key);
    else this.pathsByBaseName.set(getBaseName(key), [key]);
  }

  /** Finds `target` relative to `sourcePath`, or else the nearest path that ends with it. */
  findNearest(target: string, sourcePath: string): Value | undefined {
    const suffix = normalizePath(target).toLowerCase();
    const exactPath = target.startsWith('/') ? suffix : normalizePath(joinPath(getDirectory(sourcePath), target));
    const exactValue = this.valuesByPath.get(exactPath.toLowerCase());
    if (exactValue) return exactValue;

    const paths = this.pathsByBaseName.get(getBaseName(suffix))?.filter(path => `/${path}`.endsWith(`/${suffix}`));
    const nearestPath = minBy(paths ?? [], path => getDistance(path, sourcePath.toLowerCase()));
    return nearestPath === undefined ? undefined : this.valuesByPath.get(nearestPath);
  }
}
