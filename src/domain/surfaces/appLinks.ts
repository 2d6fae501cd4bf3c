import { validate as isUuid } from 'uuid';

/** A destination that a sheaf:// URL can open. Opening one never writes or records. */
export type AppLink =
  | { type: 'home' | 'record' | 'focus' | 'jobs' }
  | { type: 'page'; pageId: string; blockId?: string }
  | { type: 'writing'; projectId: string }
  | { type: 'capture'; text?: string }
  | { type: 'search'; query?: string };

const MAX_URL_LENGTH = 100_000;

function buildQuery(name: string, value: string | undefined): string {
  return value ? `?${name}=${encodeURIComponent(value)}` : '';
}

export function buildAppUrl(link: AppLink): string {
  switch (link.type) {
    case 'page':
      return `sheaf://page/${link.pageId}${buildQuery('block', link.blockId)}`;
    case 'writing':
      return `sheaf://writing/${link.projectId}`;
    case 'capture':
      return `sheaf://capture${buildQuery('text', link.text)}`;
    case 'search':
      return `sheaf://search${buildQuery('q', link.query)}`;
    default:
      return `sheaf://${link.type}`;
  }
}

function parseId(text: string | null | undefined): string | undefined {
  return text && isUuid(text) ? text.toLowerCase() : undefined;
}

/** Returns null unless `url` is a well-formed link to a known destination. */
export function parseAppUrl(url: string): AppLink | null {
  const match = url.length <= MAX_URL_LENGTH && /^sheaf:\/\/(\w*)\/?([^/?#]*)\/?(?:\?([^#]*))?(?:#.*)?$/i.exec(url);
  if (!match) return null;
  const [, host, pathSegment, query] = match;
  const parameters = new URLSearchParams(query);
  const type = host?.toLowerCase() || 'home';

  switch (type) {
    case 'home':
    case 'record':
    case 'focus':
    case 'jobs':
      return { type };
    case 'page': {
      const pageId = parseId(pathSegment);
      return pageId ? { type, pageId, blockId: parseId(parameters.get('block')) } : null;
    }
    case 'writing': {
      const projectId = parseId(pathSegment);
      return projectId ? { type, projectId } : null;
    }
    case 'capture':
      return { type, text: parameters.get('text') ?? undefined };
    case 'search':
      return { type, query: parameters.get('q') ?? undefined };
    default:
      return null;
  }
}
