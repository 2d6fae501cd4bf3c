import { z } from 'zod';
import { UserFacingError } from '../errors';

const webUrlSchema = z.url({ protocol: /^https?$/, hostname: /^[^%\s]+$/ });

/** Returns null unless `text` is an http or https address. */
export function readWebUrl(text: string | undefined): string | null {
  return webUrlSchema.safeParse(text?.trim()).data ?? null;
}

/** Accepts an address without a scheme, and the schemes that podcast directories use for feeds. */
export function parsePodcastAddress(input: string): string {
  const address = input.trim().replace(/^(feed|itpc|pcast|podcast):\/\//i, '');
  const url = readWebUrl(/^[a-z]+:\/\//i.test(address) ? address : `https://${address}`);
  if (!url) throw new UserFacingError('Enter the web address of a podcast feed or an audio file.');
  return url;
}
