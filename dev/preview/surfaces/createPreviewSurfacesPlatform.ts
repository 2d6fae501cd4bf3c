import type { SurfacesPlatform } from '../../../src/platform/surfacesPlatform';

export function createPreviewSurfacesPlatform(): SurfacesPlatform {
  return {};
}
