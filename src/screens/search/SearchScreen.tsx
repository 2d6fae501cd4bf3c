import { useState, type ReactElement } from 'react';
import { ListGroup, ListRow, QueryBoundary, Screen, SearchField } from '../../components/common';
import { getPageTitle } from '../../domain/pages/pageText';
import { usePagesByTitle } from '../../hooks/pages/usePageQueries';
import { replaceScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';

export function SearchScreen({ route }: RouteProps<'Search'>): ReactElement {
  const [text, setText] = useState(route.params?.query ?? '');
  return (
    <Screen center={<SearchField autoFocus placeholder="Search" value={text} onChangeText={setText} />}>
      <QueryBoundary query={usePagesByTitle(text)}>
        {pages => (
          <ListGroup>
            {pages.map(page => (
              <ListRow
                key={page.id}
                title={getPageTitle(page)}
                onPress={() => replaceScreen('Page', { pageId: page.id })}
              />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
    </Screen>
  );
}
