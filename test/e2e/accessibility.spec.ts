import AxeBuilder from '@axe-core/playwright';
import type { Device } from './Device';
import { expect, test } from './fixtures';

async function listSeriousViolations({ page }: Device, screenName: string) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${screenName}: ${id}: ${html}`));
}

/** Each entry opens a screen from the one before it, and names text that shows once it has loaded. */
const mainScreens: [string, (device: Device) => Promise<unknown>, string][] = [
  ['Home', device => device.pressButton('Add sample workspace'), 'All pages'],
  ['Pages', device => device.openDestination('Pages'), 'Inbox'],
  ['Editor', device => device.pressButton('Energy storage'), 'Sub-pages'],
  ['Database', device => device.openDestination('Pages').then(() => device.pressButton('Tasks')), 'New row'],
  ['Search', device => device.openScreen('Search'), 'Cancel'],
  ['Trackers', device => device.openDestination('Trackers'), 'Watchlist'],
  ['AI Studio', device => device.openDestination('Studio'), 'Knowledge Chat'],
  ['Writing', device => device.openDestination('Writing'), 'Writing'],
  ['Settings', device => device.openDestination('Settings'), 'Offline queue'],
  ['Drawer', device => device.pressButton('Open menu'), 'Pinned'],
];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no serious violation on the main screens in ${colorScheme} mode`, async ({ device }) => {
    await device.page.emulateMedia({ colorScheme });
    const violations: string[] = [];

    for (const [screenName, openScreen, loadedText] of mainScreens) {
      await openScreen(device);
      await expect(device.getText(loadedText)).toBeVisible();
      // A toast that is fading has a low contrast.
      await expect(device.page.getByTestId('toastAnimatedContainer').getByRole('alert')).toBeHidden();
      violations.push(...(await listSeriousViolations(device, screenName)));
    }

    expect(violations).toEqual([]);
  });
}
