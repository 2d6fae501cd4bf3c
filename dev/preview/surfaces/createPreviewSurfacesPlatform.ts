import type { SurfacesPlatform } from '../../../src/platform/surfacesPlatform';
import { createFakeSurfacesPlatform } from '../../../test/fakes/surfaces/createFakeSurfacesPlatform';
import { addDeviceAction, addDeviceSwitch } from '../deviceControls';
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

  const exactAlarms = addDeviceSwitch('Exact alarms', true);
  platform.notifications.canScheduleExactly = async () => exactAlarms.getState();
  platform.notifications.openExactAlarmSettings = async () => exactAlarms.setState(true);
  // The watch kind is read at launch, so the switch takes effect after a reload.
  const hasAppleWatch = addDeviceSwitch('Apple Watch', false).getState();
  return { ...platform, watchKind: hasAppleWatch ? 'appleWatch' : 'wearOs' };
}
