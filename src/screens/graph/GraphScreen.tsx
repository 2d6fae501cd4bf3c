import { useRef, useState, type ReactElement } from 'react';
import { IconButton, Screen } from '../../components/common';
import type { GraphCanvasHandle } from '../../components/graph/GraphCanvas';
import { GraphExplorer } from '../../components/graph/GraphExplorer';
import { GraphFilterChips } from '../../components/graph/GraphFilterChips';
import { PagePickerSheet } from '../../components/pages/PagePickerSheet';
import type { RouteProps } from '../../navigation/routeTypes';
import type { GraphFilter } from '../../storage/graph/graphRepository';

export function GraphScreen({ route, navigation }: RouteProps<'Graph'>): ReactElement {
  const focusPageId = route.params?.pageId;
  const canvasRef = useRef<GraphCanvasHandle>(null);
  const [filter, setFilter] = useState<GraphFilter>({ kinds: ['wiki', 'semantic'], tag: null });
  const [isFindingPage, setIsFindingPage] = useState(false);
  const setFocusPageId = (pageId?: string): void => navigation.setParams({ pageId });

  function showAllPages(): void {
    setFilter({ ...filter, tag: null });
    setFocusPageId();
  }

  const actions = (
    <>
      <IconButton icon="magnify" label="Find a page" onPress={() => setIsFindingPage(true)} />
      <IconButton icon="fit-to-screen-outline" label="Fit to screen" onPress={() => canvasRef.current?.fitGraph()} />
    </>
  );
  return (
    <Screen title="Graph" titleStyle="inline" isScrollable={false} hasGutter={false} maxWidth="100%" actions={actions}>
      <GraphFilterChips filter={filter} onChange={setFilter} onClearFocus={focusPageId ? setFocusPageId : undefined} />
      <GraphExplorer
        key={JSON.stringify([filter, focusPageId])}
        filter={filter}
        focusPageId={focusPageId}
        onFocusPage={setFocusPageId}
        onShowAll={showAllPages}
        canvasRef={canvasRef}
      />
      {isFindingPage && (
        <PagePickerSheet
          title="Find in graph"
          onSelect={page => setFocusPageId(page.id)}
          onClose={() => setIsFindingPage(false)}
        />
      )}
    </Screen>
  );
}
