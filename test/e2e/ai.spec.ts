import { STUB_API_KEY, stubFormats } from '../../dev/ai/stub/startAiStub';
import { providerIds } from '../../src/domain/ai/aiSettings';
import { updateRecord } from '../../src/domain/records/recordChanges';
import { connectProvider, enableOnDeviceAi, expect, test } from './aiFixtures';
import type { Device } from './Device';

const FINDING = 'Lithium dendrites grow along grain boundaries';

function addNotes(device: Device) {
  return device.addPage({ title: 'Cell failures' }, [`${FINDING}.`]);
}

async function openTool(device: Device, name: string) {
  await device.openDestination('Studio');
  await device.pressButton(name);
}

async function runSummarizer(device: Device) {
  await openTool(device, 'Summarizer');
  await device.pressButton('Cell failures');
}

async function askQuestion(device: Device, question: string) {
  await openTool(device, 'Knowledge Chat');
  await device.getField('Ask your notes').fill(question);
  await device.pressButton('Send');
}

for (const providerId of providerIds) {
  test(`acceptance 12: an invalid ${providerId} key fails the summary job`, async ({ device, aiStub }) => {
    await addNotes(device);
    await connectProvider(device, aiStub, providerId, 'invalid-key');

    await runSummarizer(device);

    await expect(device.getText('Summary failed')).toBeVisible();
    await expect(device.getText(/^Key refused by provider$/)).toBeVisible();
  });
}

test('a failed summary succeeds after its key is fixed', async ({ device, aiStub }) => {
  await addNotes(device);
  await connectProvider(device, aiStub, 'anthropic', 'invalid-key');
  await runSummarizer(device);

  await device.pressButton('Fix key');
  await device.getField('API key').fill(STUB_API_KEY);
  await device.pressButton('Save and use');
  await device.pressButton('Retry');

  await expect(device.getButton('Refresh summary')).toBeVisible();
});

test('a summary is marked out of date after its page changes', async ({ device }) => {
  const { blockIds } = await addNotes(device);
  await enableOnDeviceAi(device);
  await runSummarizer(device);
  await expect(device.getButton('Refresh summary')).toBeVisible();
  await expect(device.getText('Out of date')).toBeHidden();

  await device.commitChanges([updateRecord('block', String(blockIds[0]), { content: { text: 'Pressure helps.' } })]);

  await expect(device.getText('Out of date')).toBeVisible();
});

test('a chat citation opens its page', async ({ device }) => {
  await addNotes(device);
  await enableOnDeviceAi(device);
  await askQuestion(device, 'Where do dendrites grow?');

  await device.page.getByRole('link', { name: 'Source 1, Cell failures' }).click();

  await expect(device.getText(`${FINDING}.`)).toBeVisible();
  await expect(device.getText('Knowledge Chat')).toBeHidden();
});

test('a provider’s answer shows while it streams and stays after Stop', async ({ device, aiStub }) => {
  await addNotes(device);
  await connectProvider(device, aiStub, 'openai');
  const { events } = stubFormats.openai.buildTextStream('They form slowly', false);
  aiStub.queuedResponses.push({ events: events?.slice(0, 2), isStalled: true });
  await askQuestion(device, 'Where do dendrites grow?');
  await expect(device.getText('They form')).toBeVisible();

  await device.pressButton('Stop');

  await expect(device.getText('Stopped before the end')).toBeVisible();
  await expect(device.getText('They form')).toBeVisible();
});
