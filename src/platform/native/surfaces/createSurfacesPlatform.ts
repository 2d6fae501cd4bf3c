import type { SurfacesPlatform } from '../../surfacesPlatform';

export function createSurfacesPlatform(): SurfacesPlatform {
  return {};
}
