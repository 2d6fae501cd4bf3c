import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getViewName } from '../../domain/databases/views/viewSettings';
import { useToday } from '../../hooks/core/useToday';
import { useSelectedView } from '../../hooks/databases/useSelectedView';
import type { DatabaseContent, DatabaseModel } from '../../services/databases/DatabaseModel';
import { EmptyState, IconButton, TabStrip } from '../common';
import { viewKindIcons } from './databaseIcons';
import { ViewContent } from './ViewContent';
import { useViewMenus } from './views/useViewMenus';
import { ViewChips } from './views/ViewChips';
import { ViewSheet, type ViewPanel } from './views/ViewSheet';

interface DatabaseViewsProps {
  model: DatabaseModel;
  content: DatabaseContent;
  searchText: string;
}

/** The tabs of a database, the settings of the selected view, and that view's rows. */
export function DatabaseViews({ model, content, searchText }: DatabaseViewsProps): ReactElement | null {
  const { schema } = content;
  const today = useToday();
  const { view, selectView } = useSelectedView(schema);
  const { openViewMenu, openNewViewMenu, menuSheet } = useViewMenus(schema, selectView);
  const [openPanel, setOpenPanel] = useState<ViewPanel | null>(null);

  function showPanel(panel: ViewPanel): void {
    // Ends a cell edit, during which the table would not follow new filters.
    Keyboard.dismiss();
    setOpenPanel(panel);
  }

  if (schema.views.length === 0) {
    return (
      <>
        <EmptyState
          icon="table"
          title="No views yet"
          message="Show this database as a table, a board or a calendar."
          action={{ label: 'Add view', icon: 'plus', onPress: openNewViewMenu }}
        />
        {menuSheet}
      </>
    );
  }
  if (!view) return null;

  return (
    <>
      <View style={styles.controls}>
        <TabStrip
          tabs={schema.views.map(tab => ({ value: tab.id, label: getViewName(tab), icon: viewKindIcons[tab.kind] }))}
          value={view.id}
          onChange={selectView}
          onLongPress={openViewMenu}
          trailing={
            <IconButton icon="plus" label="Add view" size={20} color="textSecondary" onPress={openNewViewMenu} />
          }
        />
        <ViewChips view={view} properties={schema.properties} today={today} onOpenPanel={showPanel} />
      </View>
      <ViewContent
        key={view.id}
        model={model}
        content={content}
        view={view}
        today={today}
        searchText={searchText}
        onEditFilters={() => setOpenPanel({ name: 'overview' })}
      />
      {openPanel && (
        <ViewSheet
          key={`settings/${view.id}`}
          schema={schema}
          view={view}
          today={today}
          initialPanel={openPanel}
          onOpenViewMenu={() => openViewMenu(view.id)}
          onClose={() => setOpenPanel(null)}
        />
      )}
      {menuSheet}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: spacing.gutter, paddingBottom: 6 },
});
