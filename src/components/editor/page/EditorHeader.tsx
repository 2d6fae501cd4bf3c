import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { sizes } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { getPageTitle } from '../../../domain/pages/pageText';
import type { Page } from '../../../domain/records/recordTypes';
import { useArrowKeys } from '../../../hooks/editor/useArrowKeys';
import { useEditorState } from '../../../hooks/editor/useEditorState';
import { useEndEditing } from '../../../hooks/editor/useEndEditing';
import { goBack, openPage } from '../../../navigation/navigator';
import { AppText, CollapsedTitle, IconButton, MenuSheet, ScreenHeader, Touchable } from '../../common';
import { PageIconTile } from '../../pages/PageIconTile';
import { usePageMenu } from '../../pages/usePageMenu';
import { DetailLeadingButton } from '../../shell/DetailLeadingButton';
import { PageMenuSheet } from '../sheets/PageMenuSheet';
import { useEditorCommands } from '../useEditorCommands';
import { usePageActions } from '../usePageActions';

function Breadcrumb({ ancestors }: { ancestors: readonly Page[] }): ReactElement | null {
  const { openSheet } = useEditor();
  const parent = ancestors.at(-1);
  if (!parent) return null;
  const items = ancestors.map(page => ({
    title: getPageTitle(page),
    leading: <PageIconTile page={page} />,
    onPress: () => openPage(page.id),
  }));
  const chooseAncestor = (): void => openSheet(onClose => <MenuSheet title="Go to" items={items} onClose={onClose} />);
  return (
    <Touchable onPress={ancestors.length === 1 ? () => openPage(parent.id) : chooseAncestor} style={styles.breadcrumb}>
      <AppText variant="secondary" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
        {ancestors.map(getPageTitle).join(' / ')}
      </AppText>
    </Touchable>
  );
}

/** The bar with the breadcrumb and the page's actions. */
export function EditorHeader({ page, ancestors }: { page: Page; ancestors: readonly Page[] }): ReactElement {
  const { session, isReadOnly } = useEditor();
  const pageActions = usePageActions(page);
  const [headerActions, menuActions] = partition(pageActions, action => action.isInHeader === true);
  // While typing, the toolbar has Undo.
  const showsUndo = useEditorState(({ canUndo, caret }) => canUndo && !caret) && !isReadOnly;
  const isTitleCollapsed = useEditorState(state => state.isTitleCollapsed);
  const { openMenu, menuSheet } = usePageMenu({
    Menu: PageMenuSheet,
    onTrashed: goBack,
    getExtraItems: () => menuActions.map(action => ({ ...action, onPress: action.run })),
  });
  useEditorCommands(pageActions);
  useArrowKeys();
  useEndEditing();

  function openPageMenu(): void {
    Keyboard.dismiss();
    session.setCaret(null);
    openMenu(page);
  }

  const actions = (
    <>
      {showsUndo && <IconButton icon="undo" label="Undo last edit" onPress={() => session.undo()} />}
      {headerActions.map(action => (
        <IconButton key={action.title} icon={action.icon} label={action.title} onPress={action.run} />
      ))}
      {!isReadOnly && <IconButton icon="dots-horizontal" label="Page actions" onPress={openPageMenu} />}
    </>
  );
  return (
    <>
      <ScreenHeader
        leading={<DetailLeadingButton />}
        center={isTitleCollapsed ? <CollapsedTitle title={getPageTitle(page)} /> : <Breadcrumb ancestors={ancestors} />}
        actions={actions}
      />
      {menuSheet}
    </>
  );
}

const styles = StyleSheet.create({
  breadcrumb: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
