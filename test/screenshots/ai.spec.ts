import { range } from 'es-toolkit';
import { STUB_API_KEY } from '../../dev/ai/stub/startAiStub';
import { AiError } from '../../src/agent/AiError';
import { createRecord, updateRecord } from '../../src/domain/records/recordChanges';
import type { NewRecordFields } from '../../src/domain/records/recordDefaults';
import { connectProvider, enableOnDeviceAi, expect, routeProvidersToStub, test } from '../e2e/aiFixtures';
import type { Device } from '../e2e/Device';
import { captureFailedSave, chooseOption } from './aiSteps';
import { captureReadStates, captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';

async function addNotes(device: Device) {
  await device.addPage({ title: '固态电池笔记 and a very long title that has to be cut somewhere' }, [
    '锂枝晶沿晶界生长。',
  ]);
  await device.addPage({ title: 'ملاحظات عن الطاقة' }, ['تخزين الطاقة مهم.']);
  await device.addPage({ title: 'Cell cost survey', tags: ['energy'] }, [
    { content: { text: 'Dry rooms are the largest added expense for solid-state cells.', pdfPageNumber: 14 } },
  ]);
  return device.addPage({ title: 'Dendrite growth', icon: 'flask-outline', tags: ['energy'] }, [
    'In solid-state cells, lithium grows along grain boundaries during fast charging.',
    'The garnet samples failed after 40 cycles. A stack pressure of 5 MPa doubled their life.',
  ]);
}

async function chooseModelFile(device: Device, name: string, signature: string) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.pressButton('Choose a model file');
  const buffer = Buffer.alloc(2_000_000, signature);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('AI onboarding', async ({ newDevice: device, login }) => {
  await device.launch();
  await device.pressButton(/^Create (an )?account/);
  await device.getField('Email').fill(login.email);
  await device.getField('Password').fill(login.password);
  await device.pressButton(/^Create (an )?account/);
  await captureWhenShown(device, 'Choose your AI', 'ai/onboarding');
  await device.pressButton('On-device');
  await device.pressButton('Use on-device AI');
  await captureWhenShown(device, 'Continue', 'ai/onboarding-chosen');
});

test('AI settings', async ({ device, aiStub }) => {
  await routeProvidersToStub(device, aiStub);
  await device.openDestination('Settings');
  await device.pressButton('AI providers and keys');
  await captureWhenShown(device, 'Time limit', 'ai/settings-no-source');
  await device.pressButton('OpenAI');
  await captureWhenShown(device, 'Test connection', 'ai/provider-empty');
  await device.getField('API key').fill('invalid-key');
  await device.pressButton('Test connection');
  await captureWhenShown(device, 'Key refused by provider', 'ai/provider-refused');
  await device.pressButton('Text');
  await captureWhenShown(device, 'Retry', 'ai/model-picker-error');
  await device.pressButton('Close');
  await device.getField('API key').fill(STUB_API_KEY);
  await device.setSwitch('Airplane mode', true);
  await device.pressButton('Test connection');
  await captureWhenShown(device, 'can’t be reached', 'ai/provider-offline');
  await device.setSwitch('Airplane mode', false);
  await device.pressButton('Test connection');
  await captureWhenShown(device, 'Connected', 'ai/provider-connected');
  await device.pressButton('Text');
  await captureWhenShown(device, 'stub-chat-small', 'ai/model-picker');
  await chooseOption(device, 'stub-chat-small');
  await device.pressButton('Save and use');
  await expect(device.getText('In use')).toBeVisible();
  await captureScreenAtAllWidths(device, 'ai/settings');
  await device.pressButton('Time limit');
  await captureWhenShown(device, '15 seconds', 'ai/timeout');
  await device.pressButton('Close');

  await device.pressButton('OpenAI');
  aiStub.queuedResponses.push({ isStalled: true }, { isStalled: true });
  await device.pressButton('Test connection');
  await captureWhenShown(device, 'A key is saved', 'ai/provider-testing');
  await device.pressButton('Speech');
  await captureWhenShown(device, 'Model for speech', 'ai/model-picker-loading');
  await device.pressButton('Close');
  await device.pressButton('Remove from this device');
  await captureWhenShown(device, 'Remove OpenAI?', 'ai/provider-remove');
  await device.pressButton('Remove');
  await device.pressButton('Custom endpoint');
  await device.pressButton('Save and use');
  await captureWhenShown(device, 'Enter the endpoint’s address', 'ai/custom-invalid');
  await device.getField('Address').fill(`${aiStub.url}/custom`);
  await device.pressButton('Context size');
  await captureWhenShown(device, '131,072', 'ai/context-size');
  await device.pressButton('Close');
  await device.pressButton('Save and use');
  await device.pressButton('On-device');
  await captureWhenShown(device, 'built into this device', 'ai/on-device');
  await device.pressButton('Back');

  await device.setSwitch('System AI model', false);
  await device.pressButton('On-device');
  await captureWhenShown(device, 'no built-in model', 'ai/on-device-no-model');
  await chooseModelFile(device, 'holiday.jpg', 'JPEG');
  await captureWhenShown(device, 'isn’t a model file', 'ai/on-device-invalid-file');
  await chooseModelFile(device, 'small-chat-q4.gguf', 'GGUF');
  await captureWhenShown(device, 'Remove model file', 'ai/on-device-model-file');
  await captureFailedSave(device, 'Use on-device AI', 'ai/save-failed');
});

test('AI Studio and jobs', async ({ device, aiStub }) => {
  await addNotes(device);
  await device.openDestination('Studio');
  await captureWhenShown(device, 'Some tools need', 'studio/no-ai');
  await captureReadStates(device, 'jobs/list', () => device.pressButton('Jobs'));
  await captureWhenShown(device, 'No jobs yet', 'jobs/list-empty');

  await connectProvider(device, aiStub, 'gemini', 'invalid-key');
  await device.openScreen('Summarizer');
  await device.pressButton('Dendrite growth');
  await captureWhenShown(device, 'Fix key', 'summary/block-failed');
  await device.openDestination('Studio');
  await captureScreenAtAllWidths(device, 'studio/grid');
  await device.setSwitch('Airplane mode', true);
  await captureWhenShown(device, /offline/i, 'studio/offline');
  await device.setSwitch('Airplane mode', false);
  await device.pressButton('Summary failed');
  await captureWhenShown(device, 'Remove from jobs', 'jobs/failed');

  await enableOnDeviceAi(device);
  await device.setSwitch('Slow AI', true);
  await device.pressButton('Retry');
  await captureWhenShown(device, '30%', 'jobs/running');
  await device.pressButton('Cancel');
  await captureWhenShown(device, 'Summary cancelled', 'jobs/cancelled');
  await device.pressButton('Resume');
  await expect(device.getText('30%')).toBeVisible();
  await device.setSwitch('Disk full', true);
  await device.setSwitch('Slow AI', false);
  await captureWhenShown(device, 'Progress can’t be saved', 'jobs/save-failed');
  await device.setSwitch('Disk full', false);
  await device.pressButton('Retry');
  await captureWhenShown(device, 'Open page', 'jobs/done');

  const deviceId = await device.page.evaluate(() => window.sheaf.getWorkspace().deviceId);
  const jobs: NewRecordFields<'job'>[] = [
    ...range(500).map(index => ({ type: 'summary' as const, status: 'done' as const, title: `週報 ${index + 1}` })),
    {
      type: 'research',
      status: 'failed',
      title: 'ما هي أرخص طريقة لتخزين الطاقة؟',
      error: new AiError('no_credit').message,
    },
    { type: 'writing', status: 'waiting', title: 'The Long Charge', overnight: true, deviceId },
    { type: 'filing', status: 'running', title: 'AAPL annual report', stepLabel: 'Reading risks', progress: 42 },
  ];
  await device.commitChanges(jobs.map(fields => createRecord('job', fields)));
  await device.openDestination('Home');
  await device.getText('AAPL annual report').scrollIntoViewIfNeeded();
  await captureScreen(device, 'jobs/home');
  await device.pressButton('All jobs');
  await expect(device.getText('週報 500')).toBeVisible();
  await captureScreenAtAllWidths(device, 'jobs/list');
  await device.pressButton('The Long Charge');
  await captureWhenShown(device, 'Run now', 'jobs/waiting');
  await device.pressButton('Back');
  await device.pressButton('AAPL annual report');
  await captureWhenShown(device, 'Run here', 'jobs/other-device');
  await captureReadStates(device, 'jobs/detail', () => device.openScreen('Job', { jobId: 'removed' }));
  await captureWhenShown(device, 'This job was removed', 'jobs/removed');
});

test('Summarizer', async ({ device }) => {
  await enableOnDeviceAi(device);
  await captureReadStates(device, 'summary/pages', () => device.openScreen('Summarizer'));
  await device.getField('Search pages').fill('entropy');
  await captureWhenShown(device, 'No pages found', 'summary/pages-empty');
  await device.getField('Search pages').fill('');
  const { blockIds } = await addNotes(device);
  await device.setSwitch('Slow AI', true);
  await captureWhenShown(device, 'Dendrite growth', 'summary/pages');
  await device.pressButton('Dendrite growth');
  await captureWhenShown(device, 'Writing the summary', 'summary/running');
  await device.setSwitch('Slow AI', false);
  await expect(device.getButton('Refresh summary')).toBeVisible();
  await device.commitChanges([updateRecord('block', String(blockIds[1]), { content: { text: 'Repeat at 8 MPa.' } })]);
  await captureWhenShown(device, 'Out of date', 'summary/out-of-date');

  const { pageId } = await device.addPage({ title: 'Imported notes' }, [
    { type: 'aiSummary', content: { text: 'My own summary of the call.' } },
    'The supplier can ship separator samples in March.',
    { type: 'aiSummary' },
  ]);
  await device.openScreen('Page', { pageId });
  await expect(device.getText('My own summary')).toBeVisible();
  await device.pressButton('Refresh summary');
  await expect(device.getText('Keep mine')).toBeVisible();
  await expect(device.getButton('Refresh summary')).toBeVisible();
  await captureScreen(device, 'summary/suggestion');
  await device.openScreen('AiSettings');
  await device.pressButton('Turn AI off');
  await device.pressButton('Back');
  await captureWhenShown(device, 'Set up AI', 'summary/block-no-ai');
  await device.openScreen('Summarizer');
  await captureWhenShown(device, 'This tool needs AI', 'summary/no-ai');
});

test('Roles', async ({ device }) => {
  await device.openDestination('Studio');
  await captureReadStates(device, 'roles/list', () => device.openScreen('Roles'));
  await device.pressButton('New role');
  await device.getField('Name').fill('Grant reviewer');
  await device.pressButton('Save role');
  await captureWhenShown(device, 'Say how this role', 'roles/editor-invalid');
  await device.pressButton('Back');
  await captureWhenShown(device, 'Discard your changes?', 'roles/editor-discard');
  await device.pressButton('Keep editing');
  await device.getField('Instructions').fill('Judge ideas as a sceptical funding panel would.');
  await captureFailedSave(device, 'Save role', 'roles/editor-save-failed');
  await device.pressButton('Save role');
  await expect(device.getText('Built in')).toBeVisible();
  await captureScreenAtAllWidths(device, 'roles/list');
  await device.pressButton('Grant reviewer');
  await captureWhenShown(device, 'Save role', 'roles/editor');
  await device.pressButton('Back');
  await device.pressButton('Analyst');
  await captureWhenShown(device, 'Save a copy', 'roles/built-in');
});
