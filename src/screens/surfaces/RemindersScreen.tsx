import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { DateControl, ListGroup, ListRow, Screen, Toggle } from '../../components/common';
import { NotificationAccessBanner } from '../../components/surfaces/NotificationAccessBanner';
import { useWorkspace } from '../../context/WorkspaceContext';
import { formatCalendarDay } from '../../domain/dates/formatDates';
import { useObservable } from '../../hooks/core/useObservable';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { getNotificationSettings, type NotificationSettings } from '../../services/surfaces/notificationSettings';

export function RemindersScreen(): ReactElement {
  const workspace = useWorkspace();
  const { platform } = workspace;
  const storedSettings = getNotificationSettings(workspace);
  const { remindsOfTodos, reminderTime, showsQuickActions } = useObservable(storedSettings, settings => settings);
  const runOperation = useRunOperation();

  function saveSettings(changes: Partial<NotificationSettings>): void {
    runOperation(async () => {
      if (changes.remindsOfTodos || changes.showsQuickActions) await platform.permissions.request('notifications');
      await storedSettings.update(settings => ({ ...settings, ...changes }));
    });
  }

  return (
    <Screen title="Reminders and widgets">
      {(remindsOfTodos || showsQuickActions) && (
        <NotificationAccessBanner deniedMessage="Notifications are off, so Sheaf can’t remind you." />
      )}
      <ListGroup label="Reminders">
        <ListRow
          icon="bell-outline"
          tone="rose"
          title="Due todos"
          subtitle="A reminder on the due day"
          control={
            <Toggle
              label="Remind me of due todos"
              isOn={remindsOfTodos}
              onChange={isOn => saveSettings({ remindsOfTodos: isOn })}
            />
          }
        />
        {remindsOfTodos && (
          <ListRow
            icon="clock-outline"
            tone="amber"
            title="Time"
            control={
              <DateControl
                mode="time"
                accessibilityLabel="Reminder time"
                value={dayjs(`${formatCalendarDay(platform.getTime())}T${reminderTime}`).toDate()}
                onChange={time => saveSettings({ reminderTime: dayjs(time).format('HH:mm') })}
              />
            }
          />
        )}
      </ListGroup>
      {platform.watchKind === 'wearOs' ? (
        <ListGroup
          label="Wear OS"
          footnote="A silent notification on this device and your watch. Reply to it to add a note, tick your next todo, or check the timer."
        >
          <ListRow
            icon="watch"
            tone="teal"
            title="Quick actions"
            control={
              <Toggle
                label="Quick actions"
                isOn={showsQuickActions}
                onChange={isOn => saveSettings({ showsQuickActions: isOn })}
              />
            }
          />
        </ListGroup>
      ) : (
        <ListGroup label="Apple Watch" footnote="Install Sheaf from the Watch app on your iPhone.">
          <ListRow
            icon="watch"
            tone="teal"
            title="Sheaf on your wrist"
            subtitle="Dictate a note, tick a todo, check the timer"
          />
        </ListGroup>
      )}
      <ListGroup
        label="Widgets"
        footnote="To add one, touch and hold your home screen, open the widget list and choose Sheaf."
      >
        <ListRow icon="checkbox-marked-outline" tone="green" title="Today" subtitle="See what’s due and tick it off" />
        <ListRow
          icon="inbox-arrow-down-outline"
          title="Quick capture"
          subtitle="Type or speak a note into your Inbox"
        />
        <ListRow
          icon="timer-outline"
          tone="violet"
          title="Focus and progress"
          subtitle="Follow your focus timer or an AI task"
        />
      </ListGroup>
    </Screen>
  );
}
