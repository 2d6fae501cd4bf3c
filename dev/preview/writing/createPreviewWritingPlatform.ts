import type { WritingPlatform } from '../../../src/platform/writingPlatform';
import { createFakeWritingPlatform } from '../../../test/fakes/writing/createFakeWritingPlatform';
import { addDeviceSwitch } from '../deviceControls';

/** A browser tab is never suspended, so the job runner needs no wake-up. */
export function createPreviewWritingPlatform(): WritingPlatform {
  const restriction = addDeviceSwitch('Restrict background work', false);
  return {
    overnightTask: {
      ...createFakeWritingPlatform().overnightTask,
      isRestricted: async () => restriction.getState(),
      openSettings: async () => restriction.setState(false),
    },
  };
}
