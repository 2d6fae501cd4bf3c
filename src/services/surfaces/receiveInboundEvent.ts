import { buildInboundEvent, type InboundPayload } from '../../domain/surfaces/inboundEvents';
import type { PlatformServices } from '../../platform/PlatformServices';
import { appendInboundEvent } from '../../storage/surfaces/inboundQueue';
import { createServices } from '../createServices';
import { getInboundProcessor } from './InboundProcessor';
import { publishSnapshot } from './publishSnapshot';
import { scheduleTodoReminders } from './todoReminders';

/** Handles a widget tap or a notification action, with or without the app. The system may stop the process afterwards. */
export async function receiveInboundEvent(
  platform: PlatformServices,
  payload: InboundPayload,
  storageKey: string,
): Promise<void> {
  await appendInboundEvent(platform, buildInboundEvent(payload, storageKey, platform.getTime()));
  const workspace = await createServices(platform).session.restoreSession();
  if (!workspace) return;
  await getInboundProcessor(workspace).drainQueue();
  await Promise.all([publishSnapshot(workspace), scheduleTodoReminders(workspace), workspace.sync.synchronize()]);
}
