import type { Block } from '../records/recordTypes';
import { buildAppUrl } from '../surfaces/appLinks';

/** Occurs in the notes of every event that Sheaf creates. */
export const MARKER_PREFIX = 'sheaf://page/';

/** Some calendar services store notes as HTML, which escapes the ampersand. */
const MARKER_PATTERN = /sheaf:\/\/page\/[\w-]+\?block=([\w-]+)&(?:amp;)?device=([\w-]+)/;

/** Event ids differ between devices, so the notes identify the event's block and the device that created it. */
export function buildEventNotes({ id, pageId }: Pick<Block, 'id' | 'pageId'>, deviceId: string): string {
  return `Open in Sheaf: ${buildAppUrl({ type: 'page', pageId, blockId: id })}&device=${deviceId}`;
}

export function readEventMarker(notes: string): { blockId: string; deviceId: string } | null {
  const [, blockId, deviceId] = MARKER_PATTERN.exec(notes) ?? [];
  return blockId && deviceId ? { blockId, deviceId } : null;
}
