import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { ServerUnreachableError } from '../../api/apiErrors';
import { logOut, requestAccountDeletion, type AuthResult } from '../../api/authApi';
import { createApiClient } from '../../api/createApiClient';
import { createId } from '../../domain/records/recordIds';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { KeyValueStore } from '../../platform/storage';
import { readPreference, writePreference } from '../../storage/preferences';
import { openWorkspace } from '../workspace/openWorkspace';
import type { Account, Workspace } from '../workspace/Workspace';
import { deviceIdPreference, sessionPreference, type StoredSession } from './sessionPreferences';

export type SessionState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  /** `expiredAccount` is set after a 401. Its replica and queue are still on the device. */
  | { status: 'signedOut'; expiredAccount: Account | null }
  | { status: 'signedIn'; workspace: Workspace; onboarding: StoredSession['onboarding'] };

const TOKEN_KEY = 'session-token';

/** The token is stored with its account, so that a crash during sign-in cannot pair it with another one. */
const keychainEntrySchema = z.object({ token: z.string(), serverUrl: z.string(), userId: z.string() });

function isSameAccount(left: Omit<Account, 'email'>, right: Account): boolean {
  return left.serverUrl === right.serverUrl && left.userId === right.userId;
}

/** Owns the signed-in workspace and the transitions between session states. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ status: 'loading' }));
  private readonly mutex = new Mutex();

  constructor(
    private readonly platform: PlatformServices,
    private readonly deviceStorage: KeyValueStore,
    private readonly startWorkspace: (workspace: Workspace) => void,
  ) {}

  getWorkspace(): Workspace | null {
    const state = this.state.getState();
    return state.status === 'signedIn' ? state.workspace : null;
  }

  /** Opens the last session without the network, unless that is already done, and returns its workspace. */
  restoreSession(): Promise<Workspace | null> {
    return this.mutex.runExclusive(async () => {
      const { status } = this.state.getState();
      if (status !== 'loading' && status !== 'failed') return this.getWorkspace();
      try {
        const session = await readPreference(this.deviceStorage, sessionPreference);
        const token = session && (await this.readToken(session.account));
        if (session && token) await this.openSession(session, token);
        else this.state.setState({ status: 'signedOut', expiredAccount: session?.account ?? null }, true);
      } catch (error) {
        this.platform.logError('Restore session', error);
        this.state.setState({ status: 'failed', error }, true);
      }
      return this.getWorkspace();
    });
  }

  startSession(serverUrl: string, { token, user }: AuthResult, isNewAccount: boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.getWorkspace()?.close();
      const account: Account = { serverUrl, userId: user.id, email: user.email };
      const previousSession = await readPreference(this.deviceStorage, sessionPreference);
      const session: StoredSession = { account, onboarding: isNewAccount ? 'newAccount' : 'existingAccount' };
      if (previousSession && isSameAccount(previousSession.account, account))
        session.onboarding = previousSession.onboarding;

      await this.platform.secureStore.setSecret(TOKEN_KEY, JSON.stringify({ token, serverUrl, userId: user.id }));
      await writePreference(this.deviceStorage, sessionPreference, session);
      await this.openSession(session, token);
    });
  }

  completeOnboarding(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const workspace = this.getWorkspace();
      if (!workspace) return;
      await writePreference(this.deviceStorage, sessionPreference, { account: workspace.account, onboarding: null });
      this.state.setState({ status: 'signedIn', workspace, onboarding: null }, true);
    });
  }

  /** Erases the account's data from this device, unsent actions included. It works offline. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const workspace = this.getWorkspace();
      if (!workspace) return;
      this.revokeToken(workspace);
      await this.eraseSession(workspace);
    });
  }

  /** The request runs under the mutex, so that the 401 responses that follow it cannot end the session first. */
  deleteAccount(password: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const workspace = this.getWorkspace();
      if (!workspace) return;
      await requestAccountDeletion(workspace.api, password);
      await this.eraseSession(workspace);
    });
  }

  private async eraseSession(workspace: Workspace): Promise<void> {
    await this.platform.secureStore.removeSecret(TOKEN_KEY);
    this.state.setState({ status: 'signedOut', expiredAccount: null }, true);
    await workspace.erase();
    await writePreference(this.deviceStorage, sessionPreference, null);
  }

  private revokeToken({ account, sessionToken }: Workspace): void {
    logOut(createApiClient({ serverUrl: account.serverUrl, token: sessionToken })).catch((error: unknown) => {
      // Offline, the session stays in the account's device list, where the user can revoke it.
      if (!(error instanceof ServerUnreachableError)) this.platform.logError('Revoke session token', error);
    });
  }

  /** Returns to sign-in after a 401 and keeps the account's data. */
  private expireSession(token: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const workspace = this.getWorkspace();
      if (workspace?.sessionToken !== token) return;
      this.state.setState({ status: 'signedOut', expiredAccount: workspace.account }, true);
      await workspace.close();
      await this.platform.secureStore.removeSecret(TOKEN_KEY);
    });
  }

  private async openSession({ account, onboarding }: StoredSession, sessionToken: string): Promise<void> {
    const workspace = await openWorkspace(this.platform, {
      account,
      sessionToken,
      deviceId: await this.getDeviceId(),
      onUnauthorized: () => {
        this.expireSession(sessionToken).catch((error: unknown) => this.platform.logError('Expire session', error));
      },
    });
    this.startWorkspace(workspace);
    this.state.setState({ status: 'signedIn', workspace, onboarding }, true);
  }

  private async readToken(account: Account): Promise<string | null> {
    const json = await this.platform.secureStore.getSecret(TOKEN_KEY);
    if (json === null) return null;
    const keychainEntry = keychainEntrySchema.parse(JSON.parse(json));
    return isSameAccount(keychainEntry, account) ? keychainEntry.token : null;
  }

  private async getDeviceId(): Promise<string> {
    const storedId = await readPreference(this.deviceStorage, deviceIdPreference);
    if (storedId) return storedId;
    const deviceId = createId();
    await writePreference(this.deviceStorage, deviceIdPreference, deviceId);
    return deviceId;
  }
}
