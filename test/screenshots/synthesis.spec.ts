import { enableOnDeviceAi, expect, test } from '../e2e/aiFixtures';
import { addResearchNotebook, waitForIndex } from '../e2e/researchNotebook';
import { captureReadStates, captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';

test('synthesis and knowledge gaps', async ({ device }) => {
  await captureReadStates(device, 'synthesis/gaps', () => device.openScreen('Synthesis'));
  await captureWhenShown(device, 'No gaps found', 'synthesis/empty-no-ai');
  await addResearchNotebook(device);
  await waitForIndex(device);
  await captureWhenShown(device, 'Often mentioned', 'synthesis/gaps-no-ai');
  await device.pressButton('Link to…');
  await captureWhenShown(device, /^Link to$/, 'synthesis/link-picker');
  await device.pressButton('Close');

  await enableOnDeviceAi(device);
  await captureScreenAtAllWidths(device, 'synthesis/gaps');
  await device.pressButton('Write concept page');
  await captureWhenShown(device, 'Name a concept', 'synthesis/concept-invalid');
  await device.getField('Concept').fill('stack pressure');
  await device.setSwitch('Disk full', true);
  await device.pressButton('Write concept page');
  await captureWhenShown(device, 'free space', 'synthesis/failed-save');
  await device.setSwitch('Disk full', false);
  await device.pressButton('Write concept page');
  await device.pressButton('Open page');
  await expect(device.getButton('Page actions')).toBeVisible();
  await captureScreen(device, 'synthesis/page');
  await device.openScreen('Synthesis');
  await expect(device.getText('Links to missing pages')).toBeVisible();
  await expect(device.getText('Often mentioned')).toBeHidden();
  await captureWhenShown(device, 'Recent', 'synthesis/recent');
});
