import { range } from 'es-toolkit';
import { requestPagePurge } from '../../../src/api/replicationApi';
import { MAX_SYNC_ATTEMPTS } from '../../../src/constants/limits';
import { UserFacingError } from '../../../src/domain/errors';
import { createRandom, type Random } from '../../support/createRandom';
import type { DedicatedServer } from '../DedicatedServer';
import { registerTestAccount } from '../devices';
import { StorageFault } from './FaultyStorage';
import { networkFaults, SimulatedDevice } from './SimulatedDevice';
import { findTexts, TextLedger } from './TextLedger';
import { listUserSteps } from './userSteps';

const DEVICE_COUNT = 3;
const STEP_COUNT = 150;
const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [0, HOUR_MS, -HOUR_MS, Date.UTC(2050, 0) - Date.now()];

/** One seeded schedule of user operations and faults on three devices of one account. */
export class Simulation {
  readonly ledger = new TextLedger();
  /** The executed steps, for the report of a failed schedule. */
  readonly trace: string[] = [];
  devices: SimulatedDevice[];
  private readonly random: Random;
  private ownerId: string;
  private restoreBackup: () => Promise<void>;

  constructor(
    private readonly server: DedicatedServer,
    seed: number,
  ) {
    this.random = createRandom(seed);
  }

  async runSchedule() {
    const credentials = await registerTestAccount(this.server.serverUrl);
    this.devices = range(DEVICE_COUNT).map(() => new SimulatedDevice(credentials));
    for (const device of this.devices) await device.restart();
    this.ownerId = this.devices[0].workspace.account.userId;
    this.restoreBackup = await this.server.backUpAccount(this.ownerId);

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const device = this.random.pickItem(this.devices);
      if (device.isSessionExpired) await device.restart();
      if (this.random.getFraction() < 0.2) await this.runStep(device, this.listFaultSteps(device));
      else await this.runOrdinaryStep(device);
    }
    await this.synchronizeWithoutFaults();
  }

  /** Returns the texts in the server's blocks, trashed pages included, and in page history. */
  async findServerTexts() {
    const { rows } = await this.server.database.query(
      `SELECT data -> 'content' AS content FROM records WHERE owner_id = $1 AND entity = 'block' AND NOT is_deleted
       UNION ALL SELECT data -> 'content' FROM records WHERE owner_id = $1 AND entity = 'blockConflict'
       UNION ALL SELECT content FROM revisions WHERE owner_id = $1`,
      [this.ownerId],
    );
    return findTexts(rows);
  }

  private async runOrdinaryStep(device: SimulatedDevice) {
    const isSyncStep = this.random.getFraction() < 0.45;
    await this.runStep(
      device,
      isSyncStep
        ? [
            ['synchronize', () => device.workspace.sync.synchronize()],
            ['deliverDelayedMessage', () => device.deliverDelayedMessage()],
          ]
        : await listUserSteps(device, this.random, this.ledger),
    );
  }

  private async runStep(device: SimulatedDevice, steps) {
    const [name, runOperation] = this.random.pickItem(steps);
    this.trace.push(`${this.devices.indexOf(device)}:${name}`);
    try {
      await runOperation();
    } catch (error) {
      // The user sees these two as a failed operation. Any other error is a defect.
      if (!(error instanceof UserFacingError || (error.cause ?? error) instanceof StorageFault)) throw error;
    }
  }

  private listFaultSteps(device: SimulatedDevice) {
    const { random } = this;
    const { platform, storage, workspace } = device;
    return Object.entries({
      toggleConnection: () => platform.network.setState(({ isConnected }) => ({ isConnected: !isConnected })),
      changeClock: () => (platform.clock.offsetMs = random.pickItem(CLOCK_OFFSETS_MS)),
      planNetworkFaults: () => (device.plannedFaults = range(6).map(() => random.pickItem([null, ...networkFaults]))),
      exhaustAttempts: async () => {
        device.plannedFaults = range(MAX_SYNC_ATTEMPTS).map(() => 'errorResponse');
        for (let attempt = 0; attempt < MAX_SYNC_ATTEMPTS; attempt += 1) await workspace.sync.synchronize();
      },
      retryFailedActions: () => workspace.sync.retryActions(),
      discardFailedAction: () => this.discardFailedAction(device),
      crash: async () => {
        storage.failAfterWrites(random.getInteger(3));
        await this.runOrdinaryStep(device);
        await device.restart();
      },
      fillDisk: async () => {
        storage.failAfterWrites(random.getInteger(3));
        await this.runOrdinaryStep(device);
        storage.allowWrites();
      },
      expireTokens: () =>
        this.server.database.query('UPDATE sessions SET expires_at = now() WHERE account_id = $1', [this.ownerId]),
      purgePage: () => this.purgeTrashedPage(device),
      backUpServer: async () => (this.restoreBackup = await this.server.backUpAccount(this.ownerId)),
      restoreServer: () => this.restoreServer(),
    });
  }

  private async discardFailedAction({ workspace: { queue, sync } }: SimulatedDevice) {
    const [counter] = queue.getFailedCounters();
    if (counter === undefined) return;
    for (const text of findTexts(await queue.read([counter]))) this.ledger.releaseText(text);
    await sync.discardAction(counter);
  }

  /** Returns the texts that `operation` removed from the server. */
  private async listErasedTexts(operation: () => Promise<void>) {
    const textsBefore = await this.findServerTexts();
    await operation();
    const textsAfter = await this.findServerTexts();
    return [...textsBefore].filter(text => !textsAfter.has(text));
  }

  /** "Delete forever" erases what the server holds of the page. Unsent text must survive it. */
  private async purgeTrashedPage(device: SimulatedDevice) {
    const page = (await device.listRecords('page')).find(record => record.deletedAt !== null);
    if (!page) return;
    device.plannedFaults = [];
    await device.workspace.sync.synchronize();
    for (const text of await this.listErasedTexts(() => requestPagePurge(device.workspace.api, page.id)))
      this.ledger.releaseText(text);
  }

  /** A restore loses newer revisions. Text that any device still shows must survive it. */
  private async restoreServer() {
    const shownRecords = [];
    for (const device of this.devices)
      shownRecords.push(...(await device.listRecords('block')), ...(await device.listRecords('blockConflict')));
    const shownTexts = findTexts(shownRecords.filter(record => record.deletedAt === null));
    for (const text of await this.listErasedTexts(this.restoreBackup)) {
      if (!shownTexts.has(text)) this.ledger.releaseText(text);
    }
  }

  /** The first round finds expired sessions, the second sends every queue, and the third delivers the result. */
  private async synchronizeWithoutFaults() {
    for (const device of [...this.devices, ...this.devices, ...this.devices]) {
      device.plannedFaults = [];
      device.platform.network.setState({ isConnected: true });
      if (device.isSessionExpired) await device.restart();
      await device.workspace.sync.retryActions();
    }
  }
}
