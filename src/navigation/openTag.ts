import { createStore } from 'zustand/vanilla';
import { normalizeTag } from '../domain/search/tagPaths';
import { openDestination } from './navigator';

/** The tag that filters the Pages list. That list has no route of its own to hold it. */
export const pageTagFilter = createStore<{ tag: string | null }>(() => ({ tag: null }));

export function setPageTagFilter(tag: string | null): void {
  pageTagFilter.setState({ tag });
}

/** Shows the pages that have `tag` or one of its descendants. */
export function openTag(tag: string): void {
  setPageTagFilter(normalizeTag(tag));
  openDestination('Pages');
}
