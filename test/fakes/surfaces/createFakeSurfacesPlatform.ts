import type { SurfacesPlatform } from '../../../src/platform/surfacesPlatform';

export function createFakeSurfacesPlatform() {
  return {} satisfies SurfacesPlatform;
}
