import type { ReactElement } from 'react';
import { FlexWidget, ListWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { sizes, spacing } from '../../../../constants/theme';
import { buildAppUrl } from '../../../../domain/surfaces/appLinks';
import { listVisibleTodos, type SnapshotTodo } from '../../../../domain/surfaces/widgetSnapshot';
import { CHECK_TODO_ACTION } from '../surfaceActions';
import {
  getFrameStyle,
  getLinkProps,
  WidgetIcon,
  WidgetText,
  type WidgetColors,
  type WidgetProps,
} from './widgetParts';

interface TodoRowProps {
  todo: SnapshotTodo;
  storageKey: string;
  colors: WidgetColors;
}

function TodoRow({ todo: { id, text, url, isChecked }, storageKey, colors }: TodoRowProps): ReactElement {
  return (
    <FlexWidget style={styles.row}>
      <FlexWidget
        clickAction={CHECK_TODO_ACTION}
        clickActionData={{ storageKey, blockId: id, isChecked: !isChecked }}
        accessibilityLabel={`${isChecked ? 'Untick' : 'Tick'} ${text}`}
        style={styles.iconButton}
      >
        <WidgetIcon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? colors.primary : colors.textSecondary}
        />
      </FlexWidget>
      <FlexWidget {...getLinkProps(url, `Open ${text}`)} style={styles.link}>
        <WidgetText text={text} variant="secondaryStrong" color={isChecked ? colors.textSecondary : colors.text} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function TodayWidget({ snapshot, colors, nowMs }: WidgetProps): ReactElement {
  const todos = snapshot ? listVisibleTodos(snapshot, nowMs) : [];
  const progressText = todos.length > 0 ? `${todos.filter(todo => todo.isChecked).length} of ${todos.length} done` : '';
  const emptyMessage = snapshot ? 'Nothing is due today' : 'Sign in to see your todos';
  const homeUrl = buildAppUrl({ type: 'home' });

  return (
    <FlexWidget style={{ ...getFrameStyle(colors), padding: spacing.xs }}>
      <FlexWidget style={styles.row}>
        <FlexWidget
          {...getLinkProps(homeUrl, `Today ${progressText}`)}
          style={{ ...styles.link, paddingLeft: spacing.md }}
        >
          <WidgetText text="Today" variant="section" color={colors.text} />
        </FlexWidget>
        <WidgetText text={progressText} variant="caption" color={colors.textSecondary} />
        <FlexWidget {...getLinkProps(buildAppUrl({ type: 'capture' }), 'Capture a thought')} style={styles.iconButton}>
          <WidgetIcon name="plus-circle" color={colors.primary} />
        </FlexWidget>
      </FlexWidget>
      {snapshot && todos.length > 0 ? (
        <ListWidget>
          {todos.map(todo => (
            <TodoRow key={todo.id} todo={todo} storageKey={snapshot.storageKey} colors={colors} />
          ))}
        </ListWidget>
      ) : (
        <FlexWidget {...getLinkProps(homeUrl, emptyMessage)} style={styles.message}>
          <WidgetIcon name={snapshot ? 'weather-sunny' : 'account-outline'} color={colors.primary} />
          <WidgetText text={emptyMessage} variant="secondary" color={colors.textSecondary} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

const styles = {
  row: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  iconButton: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  link: { flex: 1, height: sizes.touchTarget, justifyContent: 'center', paddingRight: spacing.sm },
  message: { width: 'match_parent', flex: 1, alignItems: 'center', justifyContent: 'center' },
} satisfies Record<string, FlexWidgetStyle>;
