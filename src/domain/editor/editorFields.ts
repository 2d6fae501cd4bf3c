import { z } from 'zod';
import { MAX_FOOTNOTE_LENGTH } from '../blocks/blockContent';
import { UserFacingError } from '../errors';
import { parseInline } from '../inline/parseInline';
import { addDefaultScheme } from '../text/addDefaultScheme';
import { isOpenableUrl } from '../text/isOpenableUrl';

const INVALID_ADDRESS_MESSAGE = 'Enter a web address, such as example.org/article.';

/** Returns the URL for an address that the user typed, with or without a scheme. */
export function parseAddress(address: string): string {
  const url = addDefaultScheme(address);
  if (!isOpenableUrl(url)) throw new UserFacingError(INVALID_ADDRESS_MESSAGE);
  return url;
}

export const footnoteFormSchema = z
  .object({
    text: z.string().trim().max(MAX_FOOTNOTE_LENGTH, 'A footnote can have up to 10,000 characters.'),
    sourceUrl: z
      .string()
      .trim()
      .max(4096, INVALID_ADDRESS_MESSAGE)
      .transform(addDefaultScheme)
      .refine(url => url === '' || isOpenableUrl(url), INVALID_ADDRESS_MESSAGE),
  })
  .refine(({ text, sourceUrl }) => text !== '' || sourceUrl !== '', {
    path: ['text'],
    message: 'Write a note or add a source.',
  });

/** Returns the tag path for typed text, such as `work/deep-dive` for "#work / deep dive", or null when it is not a tag. */
export function parseTag(text: string): string | null {
  const segments = text.replace(/^\s*#/, '').split('/');
  const tag = segments
    .map(segment => segment.trim().replace(/\s+/g, '-'))
    .filter(Boolean)
    .join('/');
  const spans = parseInline(`#${tag}`);
  return spans.length === 1 && spans[0]?.kind === 'tag' ? tag : null;
}
