import { z } from 'zod';
import { canSendCredentials, PLAIN_HTTP_MESSAGE } from './transportSecurity';

// The server owns the rules for addresses and passwords, and names the field that breaks one.
// These schemas only normalize input and catch what is missing.

export const emailSchema = z.string().trim().min(1, 'Enter your email address.');

export const passwordSchema = z.string().min(1, 'Enter a password.');

export const signInCodeSchema = z
  .string()
  .transform(code => code.replace(/[\s-]/g, ''))
  .pipe(z.string().min(1, 'Enter the code from the email.'));

/** Returns the address without a query or trailing slash, with `https://` unless a scheme is given. Null when invalid. */
export function normalizeServerUrl(input: string): string | null {
  const address = input.replace(/^[\s"'“”<]+|[\s"'“”>]+$/g, '');
  const absoluteAddress = address.includes('://') ? address : `https://${address}`;
  if (!z.url({ protocol: /^https?$/ }).safeParse(absoluteAddress).success) return null;
  const { origin, pathname } = new URL(absoluteAddress);
  return origin + pathname.replace(/\/+$/, '');
}

export const serverUrlSchema = z
  .string()
  .transform(normalizeServerUrl)
  .pipe(
    z.string('Enter your server’s address, like notes.example.com.').refine(canSendCredentials, PLAIN_HTTP_MESSAGE),
  );
