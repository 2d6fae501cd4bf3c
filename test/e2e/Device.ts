import { expect, type Page } from '@playwright/test';
import type { DestinationName } from '../../src/constants/destinations';
import type { RecordChange } from '../../src/domain/records/recordChanges';
import { buildPageChanges } from '../support/records';

export interface Login {
  email: string;
  password: string;
}

/** Drives the preview in one browser context, which is one device. */
export class Device {
  constructor(readonly page: Page) {}

  async launch() {
    await this.page.goto('/');
    await this.page.addStyleTag({ content: '#controls { display: none !important; }' });
  }

  /** Launches the signed-in app again. The read waits for started writes, which a navigation would abort. */
  async restart() {
    await this.page.evaluate(() => window.sheaf.getWorkspace().preferences.getAllKeys());
    await this.launch();
  }

  /** Launches the app and signs in without the onboarding screens. */
  async signIn(login: Login, { isNewAccount }: { isNewAccount: boolean }) {
    await this.launch();
    await this.page.evaluate(options => window.sheaf.signIn(options), { ...login, isNewAccount });
    await expect(this.getField('Capture a thought')).toBeVisible();
  }

  /** A string matches the start of the accessible name, up to a word boundary. The topmost sheet's button wins. */
  getButton(name: string | RegExp) {
    const pattern = typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w\s]/g, '\\$&')}(\\s|$)`) : name;
    return this.page.getByRole('button', { name: pattern }).last();
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  /** Matches text on the screen that is showing, not on the screens beneath it. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .last();
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  openScreen(name: string, params?: object) {
    return this.page.evaluate(route => window.sheaf.openScreen(route.name, route.params), { name, params });
  }

  openDestination(name: DestinationName) {
    return this.page.evaluate(destination => window.sheaf.openDestination(destination), name);
  }

  /** Sets a simulated condition, such as "Airplane mode", "Wi-Fi" or "Deny permissions". */
  setSwitch(label: string, isOn: boolean) {
    return this.page.evaluate(control => window.sheaf.setDeviceSwitch(control.label, control.isOn), { label, isOn });
  }

  runDeviceAction(label: string, argument?: unknown) {
    return this.page.evaluate(control => window.sheaf.runDeviceAction(control.label, control.argument), {
      label,
      argument,
    });
  }

  commitChanges(changes: RecordChange[]) {
    return this.page.evaluate(
      json => window.sheaf.getWorkspace().store.commitAction('test.seed', JSON.parse(json)),
      JSON.stringify(changes),
    );
  }

  async addPage(...page: Parameters<typeof buildPageChanges>) {
    const { changes, ...ids } = buildPageChanges(...page);
    await this.commitChanges(changes);
    return ids;
  }

  synchronize() {
    return this.page.evaluate(() => window.sheaf.getWorkspace().sync.synchronize());
  }
}
