import type { SurfacesPlatform } from '../../../src/platform/surfacesPlatform';
import { createFakeSurfacesPlatform } from '../../../test/fakes/surfaces/createFakeSurfacesPlatform';
import { addDeviceAction } from '../deviceControls';
import { addCalendarActions } from './addCalendarActions';
import { addInboundActions } from './addInboundActions';
import { forwardBrowserKeys } from './forwardBrowserKeys';

export function createPreviewSurfacesPlatform(): SurfacesPlatform {
  const platform = createFakeSurfacesPlatform();
  forwardBrowserKeys(platform.keyboard.pressKey);
  addInboundActions(platform);
  addCalendarActions(platform);
  addDeviceAction('Open link', (url = prompt('Link to open', 'sheaf://capture?text=Hello')) => {
    if (typeof url === 'string') platform.links.emitUrl(url);
  });
  return platform;
}
