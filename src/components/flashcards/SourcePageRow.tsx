import type { ReactElement } from 'react';
import { getPageTitle } from '../../domain/pages/pageText';
import { usePage } from '../../hooks/pages/usePageQueries';
import { openPage } from '../../navigation/navigator';
import { IconButton, ListRow } from '../common';

export function SourcePageRow({ pageId, onUnlink }: { pageId: string; onUnlink(): void }): ReactElement {
  const page = usePage(pageId).data;
  return (
    <ListRow
      icon="file-document-outline"
      title={page ? getPageTitle(page) : 'Source page'}
      subtitle="Deleting this page deletes the card"
      control={
        <IconButton
          icon="link-variant-off"
          label="Unlink from page"
          color="textSecondary"
          size={20}
          onPress={onUnlink}
        />
      }
      onPress={() => openPage(pageId)}
    />
  );
}
