import { buildInboundEvent, type InboundPayload } from '../../../src/domain/surfaces/inboundEvents';
import { listVisibleTodos } from '../../../src/domain/surfaces/widgetSnapshot';
import { appendInboundEvent, getAttachmentPath } from '../../../src/storage/surfaces/inboundQueue';
import type { FakeSurfacesPlatform } from '../../../test/fakes/surfaces/createFakeSurfacesPlatform';
import { addDeviceAction } from '../deviceControls';
import { getPreviewFileStore } from '../media/getPreviewFileStore';

function drawSampleImage(): Promise<Blob> {
  const canvas = new OffscreenCanvas(640, 360);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = 'lavender';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'slateblue';
  [90, 150, 130, 220, 280].forEach((height, index) => context.fillRect(60 + index * 110, 320 - height, 80, height));
  return canvas.convertToBlob();
}

/** Simulates the share sheet, a widget and the watch. Each appends to the real inbound queue, as native code does. */
export function addInboundActions({ inboundDirectory, widgets }: FakeSurfacesPlatform): void {
  async function sendEvent(payload: InboundPayload, attachment?: Blob): Promise<void> {
    const queue = { inboundDirectory, files: getPreviewFileStore() };
    const event = buildInboundEvent(payload, widgets.snapshot?.storageKey, Date.now());
    if (attachment) await queue.files.writeBlob(await getAttachmentPath(queue, event.id), attachment);
    await appendInboundEvent(queue, event);
    inboundDirectory.emit();
  }

  async function sendText(text: unknown, savesArticle = false): Promise<void> {
    if (typeof text === 'string') await sendEvent({ type: 'text', text, savesArticle });
  }

  addDeviceAction('Share text', (text = prompt('Text or link to share')) => sendText(text));
  addDeviceAction('Share article', (url = prompt('Address of the article')) => sendText(url, true));
  addDeviceAction('Share image', async () =>
    sendEvent({ type: 'file', fileName: 'Chart.png', mime: 'image/png' }, await drawSampleImage()),
  );
  addDeviceAction('Watch capture', (text = prompt('Dictated note')) => sendText(text));
  addDeviceAction('Widget tick', async () => {
    const todo = widgets.snapshot && listVisibleTodos(widgets.snapshot, Date.now()).find(({ isChecked }) => !isChecked);
    if (todo) await sendEvent({ type: 'todo', blockId: todo.id, isChecked: true });
    return todo?.text;
  });
}
