import { createFakeAiPlatform } from './ai/createFakeAiPlatform';
import { createFakeAudioPlatform } from './audio/createFakeAudioPlatform';
import { createFakeCorePlatform } from './core/createFakeCorePlatform';
import { createFakeMediaPlatform } from './media/createFakeMediaPlatform';
import { createFakeSurfacesPlatform } from './surfaces/createFakeSurfacesPlatform';
import { createFakeWritingPlatform } from './writing/createFakeWritingPlatform';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** One in-memory device. Its stores outlive a closed workspace, as they outlive an app restart. */
export function createFakePlatform() {
  const mediaPlatform = createFakeMediaPlatform();
  return {
    ...createFakeCorePlatform(),
    ...createFakeAiPlatform(),
    ...createFakeAudioPlatform(mediaPlatform.files),
    ...mediaPlatform,
    ...createFakeSurfacesPlatform(),
    ...createFakeWritingPlatform(),
  };
}
