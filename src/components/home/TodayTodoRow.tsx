import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { getBlockPlainText } from '../../domain/blocks/blockText';
import { getPageTitle } from '../../domain/pages/pageText';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { openPage } from '../../navigation/navigator';
import { setTodoChecked } from '../../services/pages/todos';
import type { DueTodo } from '../../storage/pages/blockRepository';
import { AppText, Badge, Checkbox, Touchable } from '../common';

export function TodayTodoRow({ todo, today }: { todo: DueTodo; today: string }): ReactElement {
  const runOperation = useRunOperation();
  const text = getBlockPlainText(todo) || 'Untitled todo';
  const isChecked = todo.checked === true;

  return (
    <View style={styles.row}>
      <Checkbox
        label={text}
        isChecked={isChecked}
        onChange={checked => runOperation(workspace => setTodoChecked(workspace, todo.id, checked))}
      />
      <Touchable onPress={() => openPage(todo.pageId, todo.id)} style={styles.link}>
        <View style={styles.texts}>
          <AppText
            variant={isChecked ? 'body' : 'rowTitle'}
            color={isChecked ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={isChecked && styles.checkedText}
          >
            {text}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {getPageTitle({ title: todo.pageTitle })}
          </AppText>
        </View>
        {!isChecked && todo.dueDate !== today && <Badge label="Overdue" tone="rose" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: spacing.xs },
  link: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: 14,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  checkedText: { textDecorationLine: 'line-through' },
});
