import type { Locator } from '@playwright/test';
import type { Device } from './Device';
import { getBlockInput, openSeededPage } from './editorSteps';
import { expect } from './fixtures';

const JOB_TIMEOUT_MS = 60_000;

export const STORAGE_QUESTION = 'Is pumped hydro better than batteries for energy storage?';
export const BATTERY_CLAIM = 'Lithium-ion batteries are the cheapest way to store energy.';

/** Creates a balanced project from the brief form, and leaves its screen open. */
export async function createProject(device: Device, title: string) {
  await device.openDestination('Writing');
  await device.pressButton('New project');
  await device.getField('Title').fill(title);
  await device.getField('Topic').fill('How a town can store solar energy for the night.');
  await device.pressButton('Create project');
  await expect(device.getButton('Plan outline')).toBeVisible();
}

export async function startResearch(device: Device, question: string) {
  await device.getField('Question').fill(question);
  await device.pressButton('Start research');
}

/** Opens a page that holds `claim`, selects it and presses "Ground this". */
export async function groundClaim(device: Device, claim: string) {
  const ids = await openSeededPage(device, { title: 'Briefing' }, [claim]);
  await device.getText(claim).click();
  await expect(getBlockInput(device)).toBeFocused();
  await device.page.keyboard.press('ControlOrMeta+a');
  await device.pressButton('Ground this');
  return ids;
}

/** Makes the server report that it has no search engine. */
export function disableServerSearch(device: Device) {
  return device.page.route('**/web/capabilities', async route =>
    route.fulfill({ response: await route.fetch(), json: { isSearchConfigured: false } }),
  );
}

/** Returns the loopback URL of the search stub's best article for `query`. */
export function findStubArticleUrl(device: Device, query: string) {
  return device.page.evaluate(async q => {
    const response = await window.sheaf.getWorkspace().api.get('/web/search', { params: { q } });
    return String(response.data.results[0].url);
  }, query);
}

/** Waits for `result`, which shows when a job of many steps has ended. */
export function waitForJobResult(result: Locator) {
  return expect(result).toBeVisible({ timeout: JOB_TIMEOUT_MS });
}
