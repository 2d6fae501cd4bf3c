import { useState, type ReactElement } from 'react';
import { getPageTitle } from '../../domain/pages/pageText';
import { usePage } from '../../hooks/pages/usePageQueries';
import type { ExportScope } from '../../services/transfer/export/exportMarkdown';
import { ListGroup, ListRow, Toggle } from '../common';
import { PagePickerSheet } from '../pages/PagePickerSheet';

export function ExportScopeList({
  scope,
  onChange,
}: {
  scope: ExportScope;
  onChange(scope: ExportScope): void;
}): ReactElement {
  const [isPickingPage, setIsPickingPage] = useState(false);
  const page = usePage(scope.pageId ?? '').data;
  const hasPage = scope.pageId !== null;

  return (
    <>
      <ListGroup label="What to export">
        <ListRow
          icon="bookshelf"
          title="The whole notebook"
          subtitle="Every page outside the trash"
          isChecked={!hasPage}
          onPress={() => onChange({ ...scope, pageId: null })}
        />
        <ListRow
          icon="file-document-outline"
          tone="blue"
          title="One page"
          subtitle={hasPage && page ? getPageTitle(page) : 'Choose a page'}
          isChecked={hasPage}
          onPress={() => setIsPickingPage(true)}
        />
        {hasPage && (
          <ListRow
            icon="file-tree-outline"
            tone="green"
            title="Include sub-pages"
            control={
              <Toggle
                label="Include sub-pages"
                isOn={scope.includesSubPages}
                onChange={includesSubPages => onChange({ ...scope, includesSubPages })}
              />
            }
          />
        )}
      </ListGroup>
      {isPickingPage && (
        <PagePickerSheet
          title="Page to export"
          onSelect={({ id }) => onChange({ ...scope, pageId: id })}
          onClose={() => setIsPickingPage(false)}
        />
      )}
    </>
  );
}
