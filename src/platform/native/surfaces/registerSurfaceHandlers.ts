import { Platform } from 'react-native';
import { registerWidgetTaskHandler, type WidgetTaskHandlerProps } from 'react-native-android-widget';
import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { InboundPayload } from '../../../domain/surfaces/inboundEvents';
import type { CorePlatform } from '../../corePlatform';
import { publishAndroidSnapshot, readSnapshot } from './androidSurfaces';
import { parseSurfaceAction } from './surfaceActions';
import { systemLinks } from './systemLinks';
import { buildWidget } from './widgets/buildWidget';

type ReceiveEvent = (payload: InboundPayload, storageKey: string) => Promise<void>;

function openNotificationUrl(notification: Notification | undefined): void {
  const url = notification?.data?.url;
  if (typeof url === 'string') systemLinks.emitUrl(url);
}

/** Redraws from the stored snapshot without opening the notebook, so that a tick in `payload` shows at once. */
async function redrawAndroidSurfaces(payload?: InboundPayload): Promise<void> {
  const snapshot = Platform.OS === 'android' ? await readSnapshot() : null;
  if (!snapshot) return;
  const todos = snapshot.todos.map(todo =>
    payload?.type === 'todo' && todo.id === payload.blockId ? { ...todo, isChecked: payload.isChecked } : todo,
  );
  await publishAndroidSnapshot({ ...snapshot, todos });
}

/** Registers the handlers that the system calls with or without the app on screen. index.js calls it once. */
export function registerSurfaceHandlers(receiveEvent: ReceiveEvent, logError: CorePlatform['logError']): void {
  async function handleAction(actionId: string | undefined, data: unknown, replyText?: string): Promise<void> {
    const action = parseSurfaceAction(actionId, data, replyText);
    if (!action) return;
    await redrawAndroidSurfaces(action.payload).catch((error: unknown) => logError('Redraw widgets', error));
    await receiveEvent(action.payload, action.storageKey).catch((error: unknown) =>
      logError('Receive inbound event', error),
    );
  }

  async function handleNotificationEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) openNotificationUrl(detail.notification);
    // The timer's alert arrives when its status expires, which no other code notices while the app is closed.
    if (type === EventType.DELIVERED && detail.notification?.android?.channelId === 'alerts')
      await redrawAndroidSurfaces();
    if (type === EventType.ACTION_PRESS)
      await handleAction(detail.pressAction?.id, detail.notification?.data, detail.input);
  }

  async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
    if (task.widgetAction === 'WIDGET_CLICK') await handleAction(task.clickAction, task.clickActionData);
    else task.renderWidget(buildWidget(task.widgetInfo.widgetName, await readSnapshot(), Date.now()));
  }

  notifee.onBackgroundEvent(handleNotificationEvent);
  notifee.onForegroundEvent(event => void handleNotificationEvent(event));
  if (Platform.OS !== 'android') return;

  registerWidgetTaskHandler(handleWidgetTask);
  // The service runs until `stopForegroundService` is called, so its task never settles.
  notifee.registerForegroundService(() => new Promise(() => {}));
  void notifee.getInitialNotification().then(launch => openNotificationUrl(launch?.notification));
}
