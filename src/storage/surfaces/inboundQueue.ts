import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { sortBy } from 'es-toolkit';
import { inboundEventSchema, type InboundEvent } from '../../domain/surfaces/inboundEvents';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { SqlDatabase } from '../../platform/storage';

// The queue is a directory of `<id>.json` files, each published by a rename, so other processes append without a lock.

type QueuePlatform = Pick<PlatformServices, 'files' | 'inboundDirectory'>;

async function getEventPath(platform: QueuePlatform, eventId: string, extension: string): Promise<string> {
  return `${await platform.inboundDirectory.getPath()}/${eventId}.${extension}`;
}

/** Returns the path of the content of a `file` event. */
export function getAttachmentPath(platform: QueuePlatform, eventId: string): Promise<string> {
  return getEventPath(platform, eventId, 'data');
}

export async function appendInboundEvent(platform: QueuePlatform, event: InboundEvent): Promise<void> {
  const temporaryPath = await getEventPath(platform, event.id, 'tmp');
  await platform.files.writeBytes(temporaryPath, utf8fromString(JSON.stringify(event)));
  await platform.files.moveFile(temporaryPath, await getEventPath(platform, event.id, 'json'));
}

/** Returns the events of all accounts, the oldest first. A file that cannot be parsed is logged and kept. */
export async function listInboundEvents(platform: PlatformServices): Promise<InboundEvent[]> {
  const entries = await platform.files.listFiles(await platform.inboundDirectory.getPath());
  const events: InboundEvent[] = [];
  for (const { name, path } of entries.filter(entry => entry.name.endsWith('.json'))) {
    try {
      events.push(inboundEventSchema.parse(JSON.parse(utf8toString(await platform.files.readBytes(path)))));
    } catch (error) {
      platform.logError(`Read inbound event ${name}`, error);
    }
  }
  return sortBy(events, ['createdAtMs']);
}

export async function removeInboundEvent(platform: QueuePlatform, eventId: string): Promise<void> {
  await platform.files.deletePath(await getAttachmentPath(platform, eventId));
  await platform.files.deletePath(await getEventPath(platform, eventId, 'json'));
}

export async function isEventApplied(database: SqlDatabase, eventId: string): Promise<boolean> {
  return (await database.query('SELECT 1 FROM applied_inbound_events WHERE id = ?', [eventId])).length > 0;
}

export async function markEventApplied(database: SqlDatabase, eventId: string): Promise<void> {
  await database.query('INSERT OR IGNORE INTO applied_inbound_events (id) VALUES (?)', [eventId]);
}
