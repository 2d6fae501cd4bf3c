import { startAiStub, STUB_API_KEY, type AiStub } from '../../dev/ai/stub/startAiStub';
import type { ProviderId } from '../../src/domain/ai/aiSettings';
import type { Device } from './Device';
import { test as baseTest, expect } from './fixtures';

export const test = baseTest.extend<{ aiStub: AiStub }>({
  aiStub: async ({}, provide) => {
    const aiStub = await startAiStub();
    await provide(aiStub);
    await aiStub.stop();
  },
});

/** Selects the preview's fake on-device model, and returns to the screen that was showing. */
export async function enableOnDeviceAi(device: Device) {
  await device.openScreen('AiSource', { sourceId: 'onDevice' });
  await device.pressButton('Use on-device AI');
  await expect(device.getButton('Use on-device AI')).toBeHidden();
}

/** Makes the device send the requests of hosted providers to `aiStub`. */
export function routeProvidersToStub(device: Device, aiStub: AiStub) {
  return device.page.evaluate(url => localStorage.setItem('aiStubUrl', url), aiStub.url);
}

/** Saves `apiKey` for a provider that `aiStub` serves, and returns to the screen that was showing. */
export async function connectProvider(device: Device, aiStub: AiStub, providerId: ProviderId, apiKey = STUB_API_KEY) {
  await routeProvidersToStub(device, aiStub);
  await device.openScreen('AiSource', { sourceId: providerId });
  if (providerId === 'custom') await device.getField('Address').fill(`${aiStub.url}/custom`);
  await device.getField('API key').fill(apiKey);
  await device.pressButton('Save and use');
  if (apiKey !== STUB_API_KEY) await device.pressButton('Save anyway');
  await expect(device.getField('API key')).toBeHidden();
}

export { expect };
