import type { Block, Page } from '../records/recordTypes';

export function getPageTitle({ title }: Pick<Page, 'title'>): string {
  return title.trim() || 'Untitled';
}

/** Returns the Markdown source of a text block, or an empty string for a block without text. */
export function getBlockText({ content }: Pick<Block, 'content'>): string {
  return typeof content.text === 'string' ? content.text : '';
}
