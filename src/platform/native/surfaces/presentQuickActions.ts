import notifee, { type AndroidAction } from 'react-native-notify-kit';
import { buildAppUrl } from '../../../domain/surfaces/appLinks';
import {
  findVisibleStatus,
  formatStatusFigure,
  listVisibleTodos,
  type WidgetSnapshot,
} from '../../../domain/surfaces/widgetSnapshot';
import { buildNotification } from './buildNotification';
import { CAPTURE_ACTION, CHECK_TODO_ACTION } from './surfaceActions';

const NOTIFICATION_ID = 'quick-actions';

/** Wear OS mirrors this notification. It does not mirror ongoing ones, so this one repeats the live status. */
export async function presentQuickActions(snapshot: WidgetSnapshot | null, nowMs: number): Promise<void> {
  if (!snapshot?.showsQuickActions) return notifee.cancelNotification(NOTIFICATION_ID);
  const status = findVisibleStatus(snapshot, nowMs);
  const nextTodo = listVisibleTodos(snapshot, nowMs).find(todo => !todo.isChecked);

  const actions: AndroidAction[] = [
    {
      title: 'Add to Inbox',
      pressAction: { id: CAPTURE_ACTION },
      input: { placeholder: 'Capture a thought', allowGeneratedReplies: false },
    },
  ];
  if (nextTodo) actions.push({ title: 'Mark done', pressAction: { id: CHECK_TODO_ACTION } });

  const notification = await buildNotification('quickActions', {
    id: NOTIFICATION_ID,
    title: status ? `${status.title} · ${formatStatusFigure(status)}` : 'Today',
    body: nextTodo ? `Next: ${nextTodo.text}` : 'Nothing left to do today',
    data: {
      url: status?.url ?? buildAppUrl({ type: 'home' }),
      storageKey: snapshot.storageKey,
      ...(nextTodo && { blockId: nextTodo.id }),
    },
    android: { actions, autoCancel: false, onlyAlertOnce: true },
  });
  await notifee.displayNotification(notification);
}
