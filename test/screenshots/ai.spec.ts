import { STUB_API_KEY } from '../../dev/ai/stub/startAiStub';
import { createRecord, updateRecord } from '../../src/domain/records/recordChanges';
import type { NewRecordFields } from '../../src/domain/records/recordDefaults';
import { connectProvider, enableOnDeviceAi, expect, routeProvidersToStub, test } from '../e2e/aiFixtures';
import type { Device } from '../e2e/Device';
import { captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';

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

async function askQuestion(device: Device, question: string) {
  await device.getField('Ask your notes').fill(question);
  await device.pressButton('Send');
}

function chooseOption(device: Device, name: string) {
  return device.page.getByRole('radio', { name }).click();
}

test('AI onboarding', async ({ newDevice: device, login }) => {
  await device.launch();
  await device.pressButton(/^Create (an )?account/);
  await device.getField('Email').fill(login.email);
  await device.getField('Password').fill(login.password);
  await device.pressButton(/^Create (an )?account/);
  await captureWhenShown(device, 'Choose your AI', 'ai-onboarding');
  await device.pressButton('On-device');
  await device.pressButton('Use on-device AI');
  await captureWhenShown(device, 'Continue', 'ai-onboarding-chosen');
});

test('AI settings', async ({ device, aiStub }) => {
  await routeProvidersToStub(device, aiStub);
  await device.openDestination('Settings');
  await device.pressButton('AI providers and keys');
  await device.pressButton('OpenAI');
  await device.getField('API key').fill('invalid-key');
  await device.pressButton('Test connection');
  await captureWhenShown(device, 'Key refused by provider', 'ai-provider-refused');
  await device.getField('API key').fill(STUB_API_KEY);
  await device.pressButton('Test connection');
  await captureWhenShown(device, 'Connected', 'ai-provider-connected');
  await device.pressButton('Text');
  await captureWhenShown(device, 'stub-chat-small', 'ai-model-picker');
  await chooseOption(device, 'stub-chat-small');
  await device.pressButton('Save and use');
  await expect(device.getText('In use')).toBeVisible();
  await captureScreenAtAllWidths(device, 'ai-settings');
  await device.pressButton('Time limit');
  await captureWhenShown(device, '15 seconds', 'ai-timeout');
  await device.pressButton('Close');

  await device.pressButton('OpenAI');
  await device.pressButton('Remove from this device');
  await captureWhenShown(device, 'Remove OpenAI?', 'ai-provider-remove');
  await device.pressButton('Remove');
  await device.pressButton('Custom endpoint');
  await device.pressButton('Save and use');
  await captureWhenShown(device, 'Enter the endpoint’s address', 'ai-custom-invalid');
  await device.pressButton('Back');

  await device.setSwitch('System AI model', false);
  await device.pressButton('On-device');
  await captureWhenShown(device, 'no built-in model', 'ai-on-device-no-model');
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.pressButton('Choose a model file');
  const buffer = Buffer.alloc(2_000_000, 'GGUF');
  await (await fileChooser).setFiles({ name: 'small-chat-q4.gguf', mimeType: 'application/octet-stream', buffer });
  await captureWhenShown(device, 'Remove model file', 'ai-on-device-model-file');
});

test('AI Studio and jobs', async ({ device, aiStub }) => {
  await addNotes(device);
  await device.openDestination('Studio');
  await captureWhenShown(device, 'Some tools need', 'studio-no-ai');
  await device.pressButton('Jobs');
  await captureWhenShown(device, 'No jobs yet', 'jobs-empty');
  await device.openScreen('Synthesis');
  await captureWhenShown(device, 'needs AI', 'synthesis-no-ai');

  await connectProvider(device, aiStub, 'gemini', 'invalid-key');
  await device.getField('Concept').fill('solid-state cells');
  await device.pressButton('Write concept page');
  await captureWhenShown(device, 'Fix key', 'job-failed');
  await device.openDestination('Studio');
  await captureScreenAtAllWidths(device, 'studio');

  await enableOnDeviceAi(device);
  await device.setSwitch('Slow AI', true);
  await device.pressButton('Synthesis failed');
  await device.pressButton('Retry');
  await captureWhenShown(device, '20%', 'job-running');
  const deviceId = await device.page.evaluate(() => window.sheaf.getWorkspace().deviceId);
  const jobs: NewRecordFields<'job'>[] = [
    { type: 'writing', status: 'waiting', title: 'The Long Charge', overnight: true, deviceId },
    { type: 'filing', status: 'running', title: 'AAPL annual report', stepLabel: 'Reading risks', progress: 42 },
  ];
  await device.commitChanges(jobs.map(fields => createRecord('job', fields)));
  await device.openDestination('Home');
  await device.getText('AAPL annual report').scrollIntoViewIfNeeded();
  await captureScreen(device, 'home-running-jobs');
  await device.setSwitch('Slow AI', false);
  await device.pressButton('All jobs');
  await captureWhenShown(device, 'Synthesis finished', 'jobs');
  await device.pressButton('Solid-state cells');
  await captureWhenShown(device, 'Open page', 'job-done');
  await device.pressButton('Open page');
  await captureScreen(device, 'synthesis-page');
  await device.openScreen('Synthesis');
  await captureWhenShown(device, 'Recent', 'synthesis');
});

test('Knowledge Chat', async ({ device, aiStub }) => {
  await addNotes(device);
  await device.openScreen('Chat');
  await captureWhenShown(device, 'This tool needs AI', 'chat-no-ai');
  await enableOnDeviceAi(device);
  await captureWhenShown(device, 'What would you like', 'chat-empty');
  await device.pressButton('Scope:');
  await captureWhenShown(device, 'One tag', 'chat-scope');
  await device.pressButton('Close');
  await device.pressButton('Role:');
  await captureWhenShown(device, 'Researcher', 'role-picker');
  await chooseOption(device, 'Analyst');

  await device.setSwitch('Slow AI', true);
  await askQuestion(device, 'What limits solid-state cells, going by my notes?');
  await captureWhenShown(device, 'Here is', 'chat-streaming');
  await device.setSwitch('Slow AI', false);
  await expect(device.getButton('Save as page')).toBeVisible();
  await captureScreenAtAllWidths(device, 'chat');
  await device.pressButton('Read');
  await captureScreen(device, 'chat-passages');

  await device.pressButton('New chat');
  await askQuestion(device, 'Which sourdough recipe uses rye flour?');
  await captureWhenShown(device, 'don’t hold an answer', 'chat-no-answer');
  await connectProvider(device, aiStub, 'openai');
  await device.setSwitch('Airplane mode', true);
  await askQuestion(device, '锂枝晶在哪里生长？');
  await captureWhenShown(device, 'can’t be reached', 'chat-offline');
  await device.pressButton('Past chats');
  await captureWhenShown(device, /Just now|min ago/, 'chat-history');
});

test('Summarizer', async ({ device }) => {
  const { blockIds } = await addNotes(device);
  await enableOnDeviceAi(device);
  await device.setSwitch('Slow AI', true);
  await device.openScreen('Summarizer');
  await captureWhenShown(device, 'Dendrite growth', 'summarizer');
  await device.pressButton('Dendrite growth');
  await captureWhenShown(device, 'Writing the summary', 'summary-running');
  await device.setSwitch('Slow AI', false);
  await expect(device.getButton('Refresh summary')).toBeVisible();
  await device.commitChanges([updateRecord('block', String(blockIds[1]), { content: { text: 'Repeat at 8 MPa.' } })]);
  await captureWhenShown(device, 'Out of date', 'summary-out-of-date');

  const { pageId } = await device.addPage({ title: 'Imported notes' }, [
    { type: 'aiSummary', content: { text: 'My own summary of the call.' } },
    'The supplier can ship separator samples in March.',
    { type: 'aiSummary' },
  ]);
  await device.openScreen('Page', { pageId });
  await expect(device.getText('My own summary')).toBeVisible();
  await device.pressButton('Refresh summary');
  await captureWhenShown(device, 'Keep mine', 'summary-suggestion');
});

test('Roles', async ({ device }) => {
  await device.openScreen('Roles');
  await device.pressButton('New role');
  await device.getField('Name').fill('Grant reviewer');
  await device.pressButton('Save role');
  await captureWhenShown(device, 'Say how this role', 'role-editor-invalid');
  await device.pressButton('Back');
  await captureWhenShown(device, 'Discard your changes?', 'role-editor-discard');
  await device.pressButton('Keep editing');
  await device.getField('Instructions').fill('Judge ideas as a sceptical funding panel would.');
  await device.pressButton('Save role');
  await captureWhenShown(device, 'Built in', 'roles');
  await device.pressButton('Analyst');
  await captureWhenShown(device, 'Save a copy', 'role-built-in');
});
