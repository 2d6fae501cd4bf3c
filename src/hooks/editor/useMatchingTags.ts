import { useTags } from '../search/useIndexQueries';

const MAX_TAG_COUNT = 12;

/** Returns the most used tags that have a path segment starting with `query`. */
export function useMatchingTags(query: string): string[] {
  const { data: tagCounts = [] } = useTags();
  const segmentPrefix = `/${query.toLowerCase()}`;
  return tagCounts
    .map(({ tag }) => tag)
    .filter(tag => `/${tag}`.includes(segmentPrefix))
    .slice(0, MAX_TAG_COUNT);
}
