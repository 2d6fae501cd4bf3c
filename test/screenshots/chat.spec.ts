import { connectProvider, enableOnDeviceAi, expect, test } from '../e2e/aiFixtures';
import type { Device } from '../e2e/Device';
import { addResearchNotebook } from '../e2e/researchNotebook';
import { captureReadStates, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';

async function askQuestion(device: Device, question: string) {
  await device.getField('Ask your notes').fill(question);
  await device.pressButton('Send');
}

test('chat before the first question', async ({ device }) => {
  await captureReadStates(device, 'chat/thread', () => device.openScreen('Chat'));
  await captureWhenShown(device, 'needs AI', 'chat/no-ai');
  await enableOnDeviceAi(device);
  await captureWhenShown(device, 'What would you like', 'chat/empty-notebook');
  await captureReadStates(device, 'chat/history', () => device.pressButton('Past chats'));
  await captureWhenShown(device, 'No chats yet', 'chat/history-empty');
  await device.pressButton('Close');

  await addResearchNotebook(device);
  await expect(device.getText(/^Summarize/)).toBeVisible();
  await captureScreenAtAllWidths(device, 'chat/empty');
  await device.pressButton('Scope:');
  await captureWhenShown(device, 'One tag', 'chat/scope');
  await device.page.getByRole('radio', { name: 'One page' }).click();
  await captureWhenShown(device, 'Answer from a page', 'chat/scope-page');
  await device.pressButton('Close');
  await device.pressButton('Role:');
  await captureWhenShown(device, 'Researcher', 'chat/role');
  await device.pressButton('Close');
  await device.setSwitch('Disk full', true);
  await askQuestion(device, 'What limits solid-state cells?');
  await captureWhenShown(device, 'free space', 'chat/failed-save');
});

test('chat answers', async ({ device, aiStub }) => {
  await addResearchNotebook(device);
  await enableOnDeviceAi(device);
  await device.openScreen('Chat');
  await device.pressButton('Role:');
  await device.page.getByRole('radio', { name: 'Analyst' }).click();
  await device.setSwitch('Slow AI', true);
  await askQuestion(device, 'How does stack pressure affect lithium filaments?');
  await captureWhenShown(device, 'Here is', 'chat/streaming');
  await device.pressButton('Stop');
  await captureWhenShown(device, 'Stopped before the end', 'chat/stopped');
  await device.setSwitch('Slow AI', false);
  await device.pressButton('Answer again');
  await expect(device.getButton('What is missing?')).toBeVisible();
  await captureScreenAtAllWidths(device, 'chat/answer');
  await device.pressButton('Read');
  await captureWhenShown(device, 'Read for this answer', 'chat/passages');
  await device.pressButton('Close');

  await device.pressButton('New chat');
  await askQuestion(device, 'أين يتم تخزين الطاقة؟');
  await captureWhenShown(device, 'What is missing?', 'chat/arabic');
  await device.pressButton('New chat');
  await askQuestion(device, 'Which sourdough recipe takes rye flour?');
  await captureWhenShown(device, 'don’t hold an answer', 'chat/no-answer');
  await connectProvider(device, aiStub, 'openai', 'invalid-key');
  await askQuestion(device, '我为什么喜欢机器学习？');
  await captureWhenShown(device, 'Key refused', 'chat/key-refused');
  await device.setSwitch('Airplane mode', true);
  await device.pressButton('Retry');
  await captureWhenShown(device, 'can’t be reached', 'chat/offline');
  await device.pressButton('Past chats');
  await captureWhenShown(device, /Just now|min ago/, 'chat/history');
  await device.getField('Search chats').fill('graphene');
  await captureWhenShown(device, 'No chats found', 'chat/history-no-results');
});
