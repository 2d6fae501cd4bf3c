import { useMemo, useState, type ReactElement } from 'react';
import type { ColumnDraft } from '../../../domain/databases/columns/columnDrafts';
import { getPageTitle } from '../../../domain/pages/pageText';
import { formatCount } from '../../../domain/text/formatCount';
import type { Conversion } from '../../../services/databases/convertPage';
import { AppText, Banner, EmptyState, Icon, ListGroup, ListRow } from '../../common';
import { PLAIN_ICON_INSET } from '../AddItemRow';
import { ColumnsPreview } from './ColumnsPreview';

interface ConversionPreviewProps {
  conversion: Conversion;
  onChangeColumns(columns: ColumnDraft[]): void;
}

const INITIAL_SUB_PAGE_COUNT = 5;
const SUB_PAGES_PER_STEP = 50;

export function ConversionPreview({ conversion, onChangeColumns }: ConversionPreviewProps): ReactElement {
  const { subPages, columns, hasEarlierSchema } = conversion;
  const [shownCount, setShownCount] = useState(INITIAL_SUB_PAGE_COUNT);
  const rowTitles = useMemo(() => subPages.map(getPageTitle), [subPages]);

  if (subPages.length === 0) {
    return (
      <EmptyState
        icon="table"
        title="Start with an empty database"
        message="This page has no sub-pages to turn into rows. Its text is kept, and you can add rows and properties next."
      />
    );
  }

  const noColumnsMessage = hasEarlierSchema
    ? 'This page was a database before. Its properties, values and views come back as they were.'
    : 'No lines like “Due: 4 March 2027” were found in the sub-pages. You can add properties afterwards.';
  return (
    <>
      <ListGroup
        label={formatCount(subPages.length, 'sub-page becomes a row', 'sub-pages become rows')}
        dividerInset={PLAIN_ICON_INSET}
      >
        {subPages.slice(0, shownCount).map(subPage => (
          <ListRow
            key={subPage.id}
            title={getPageTitle(subPage)}
            lineCount={1}
            leading={<Icon name="file-document-outline" />}
          />
        ))}
        {subPages.length > shownCount && (
          <ListRow
            title={formatCount(subPages.length - shownCount, 'more sub-page')}
            leading={<Icon name="chevron-down" />}
            hasChevron={false}
            onPress={() => setShownCount(shownCount + SUB_PAGES_PER_STEP)}
          />
        )}
      </ListGroup>
      {columns.length === 0 ? (
        <Banner tone="blue" icon="information-outline" message={noColumnsMessage} />
      ) : (
        <>
          <AppText variant="secondary" color="textSecondary">
            Found {formatCount(columns.length, 'property', 'properties')} in their “Key: value” lines. The lines stay in
            each page.
          </AppText>
          <ColumnsPreview columns={columns} rowTitles={rowTitles} onChange={onChangeColumns} />
        </>
      )}
    </>
  );
}
