import axios, { AxiosError } from 'axios';
import { logIn } from '../../../src/api/authApi';
import { createApiClient } from '../../../src/api/createApiClient';
import { fetchChanges, type StreamMessage } from '../../../src/api/replicationApi';
import { entityNames } from '../../../src/domain/records/recordDefaults';
import type { EntityName } from '../../../src/domain/records/recordTypes';
import type { PasswordCredentials } from '../../../src/services/session/authenticate';
import { openWorkspace } from '../../../src/services/workspace/openWorkspace';
import type { Workspace } from '../../../src/services/workspace/Workspace';
import { queryRecords } from '../../../src/storage/replica/recordQueries';
import { recordTables } from '../../../src/storage/replica/recordTables';
import { createOnlinePlatform } from '../devices';
import { FaultyStorage } from './FaultyStorage';

export const networkFaults = ['lostRequest', 'lostResponse', 'repeatedRequest', 'errorResponse'] as const;

const sendRequest = axios.getAdapter('http');

/** The app's real store and sync engine, on storage and a network that can fail. */
export class SimulatedDevice {
  readonly storage = new FaultyStorage();
  readonly platform = this.storage.wrapPlatform(createOnlinePlatform());
  workspace: Workspace;
  isSessionExpired = true;
  /** The outcome of each next request. Null, like an empty list, lets the request through. */
  plannedFaults: ((typeof networkFaults)[number] | null)[] = [];
  private session;
  private delayedMessage: StreamMessage | null = null;

  constructor(private readonly credentials: PasswordCredentials) {}

  /** Drops all in-memory state and opens the stores again, signing in first if the session has expired. */
  async restart() {
    await this.workspace?.close();
    this.storage.allowWrites();
    const { serverUrl, email, password } = this.credentials;
    if (this.isSessionExpired) this.session = await logIn(createApiClient({ serverUrl }), { email, password });
    this.isSessionExpired = false;
    this.workspace = await openWorkspace(this.platform, {
      account: { serverUrl, email, userId: this.session.user.id },
      sessionToken: this.session.token,
      deviceId: 'simulated',
      onUnauthorized: () => (this.isSessionExpired = true),
    });
    this.workspace.api.defaults.adapter = config => this.sendWithFault(config);
  }

  /** Delivers the stream message of the previous call, which is stale by now, and builds the next one. */
  async deliverDelayedMessage() {
    const { api, store, sync } = this.workspace;
    if (this.delayedMessage) {
      // A later step runs the cycle that the engine requests, so that the seed alone fixes the order.
      const requestSync = jest.spyOn(sync, 'requestSync').mockImplementation();
      await sync.receiveMessage(this.delayedMessage).finally(() => requestSync.mockRestore());
    }
    const since = store.getCursor();
    this.delayedMessage = since === null ? null : { since, feed: await fetchChanges(api, since) };
  }

  /** Records come in insertion order, which depends on the seed and not on random ids. */
  listRecords<Entity extends EntityName>(entity: Entity) {
    return queryRecords(this.workspace.database, entity, `SELECT * FROM ${recordTables[entity].name} ORDER BY rowid`);
  }

  async readReplica() {
    const replica = {};
    for (const entity of entityNames) {
      for (const record of await this.listRecords(entity)) replica[`${entity}/${record.id}`] = record;
    }
    return replica;
  }

  private async sendWithFault(config) {
    const fault = this.plannedFaults.shift();
    if (fault === 'lostResponse' || fault === 'repeatedRequest') await sendRequest(config);
    if (fault === 'lostRequest' || fault === 'lostResponse')
      throw new AxiosError(fault, AxiosError.ERR_NETWORK, config);
    if (fault === 'errorResponse')
      throw new AxiosError(fault, AxiosError.ERR_BAD_RESPONSE, config, null, { status: 503, data: '' });
    return sendRequest(config);
  }
}
