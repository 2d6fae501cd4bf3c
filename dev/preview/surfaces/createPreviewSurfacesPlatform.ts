import type { SurfacesPlatform } from '../../../src/platform/surfacesPlatform';
import { createFakeSurfacesPlatform } from '../../../test/fakes/surfaces/createFakeSurfacesPlatform';
import { forwardBrowserKeys } from './forwardBrowserKeys';

export function createPreviewSurfacesPlatform(): SurfacesPlatform {
  const platform = createFakeSurfacesPlatform();
  forwardBrowserKeys(platform.keyboard.pressKey);
  return platform;
}
