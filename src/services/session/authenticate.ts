import { hasErrorCode } from '../../api/apiErrors';
import { logIn, registerAccount, requestSignInCode, verifySignInCode } from '../../api/authApi';
import { createApiClient } from '../../api/createApiClient';
import type { AppServices } from '../AppServices';

export interface AccountAddress {
  serverUrl: string;
  email: string;
}

export interface PasswordCredentials extends AccountAddress {
  password: string;
}

export interface CodeCredentials extends AccountAddress {
  code: string;
  newPassword?: string;
}

export async function createAccount(
  { platform, session }: AppServices,
  { serverUrl, email, password }: PasswordCredentials,
): Promise<void> {
  const result = await registerAccount(createApiClient({ serverUrl }), {
    email,
    password,
    deviceName: platform.deviceName,
  });
  await session.startSession(serverUrl, result, true);
}

export async function signInWithPassword(
  { platform, session }: AppServices,
  { serverUrl, email, password }: PasswordCredentials,
): Promise<void> {
  const result = await logIn(createApiClient({ serverUrl }), { email, password, deviceName: platform.deviceName });
  await session.startSession(serverUrl, result, false);
}

export function sendSignInCode({ serverUrl, email }: AccountAddress): Promise<void> {
  return requestSignInCode(createApiClient({ serverUrl }), email);
}

/** The first sign-in by code on an unverified address needs `newPassword`. Without it, the code stays valid. */
export async function signInWithCode(
  { platform, session }: AppServices,
  { serverUrl, email, code, newPassword }: CodeCredentials,
): Promise<'signedIn' | 'newPasswordRequired'> {
  try {
    const result = await verifySignInCode(createApiClient({ serverUrl }), {
      email,
      code,
      newPassword,
      deviceName: platform.deviceName,
    });
    await session.startSession(serverUrl, result, false);
    return 'signedIn';
  } catch (error) {
    if (hasErrorCode(error, 'new_password_required')) return 'newPasswordRequired';
    throw error;
  }
}
