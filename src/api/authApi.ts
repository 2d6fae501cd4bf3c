import { z } from 'zod';
import type { Schemas } from '../domain/records/recordTypes';
import { parseResponse, type ApiClient } from './createApiClient';

export type AuthResult = Schemas['AuthResult'];

const authResultSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), email: z.string(), createdAt: z.string() }),
});

async function createSession(client: ApiClient, path: string, body: object): Promise<AuthResult> {
  const response = await client.post<unknown>(path, body);
  return parseResponse(authResultSchema, response.data);
}

export function registerAccount(client: ApiClient, credentials: Schemas['Credentials']): Promise<AuthResult> {
  return createSession(client, '/auth/register', credentials);
}

export function logIn(client: ApiClient, credentials: Schemas['Credentials']): Promise<AuthResult> {
  return createSession(client, '/auth/login', credentials);
}

export function verifySignInCode(
  client: ApiClient,
  verification: Schemas['SignInCodeVerification'],
): Promise<AuthResult> {
  return createSession(client, '/auth/code/verify', verification);
}

export async function requestSignInCode(client: ApiClient, email: string): Promise<void> {
  await client.post('/auth/code', { email });
}

export async function logOut(client: ApiClient): Promise<void> {
  await client.post('/auth/logout');
}

export async function putPassword(client: ApiClient, change: Schemas['PasswordChange']): Promise<void> {
  await client.put('/auth/password', change);
}

export async function fetchSessions(client: ApiClient): Promise<Schemas['Session'][]> {
  const response = await client.get<Schemas['SessionList']>('/auth/sessions');
  return response.data.sessions;
}

export async function deleteSession(client: ApiClient, sessionId: string): Promise<void> {
  await client.delete(`/auth/sessions/${sessionId}`);
}

export async function requestAccountDeletion(client: ApiClient, password: string): Promise<void> {
  await client.post('/auth/account/deletion', { password });
}
