import { union, without } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { getPageTitle } from '../../domain/pages/pageText';
import type { BriefFields } from '../../domain/writing/briefFields';
import { usePage } from '../../hooks/pages/usePageQueries';
import { useTags } from '../../hooks/search/useIndexQueries';
import { IconButton, ListGroup, ListRow, type ListRowProps } from '../common';
import { PagePickerSheet } from '../pages/PagePickerSheet';
import { TagPickerSheet } from '../search/TagPickerSheet';

function SourceRow({ onRemove, ...rowProps }: ListRowProps & { title: string; onRemove(): void }): ReactElement {
  const label = `Remove ${rowProps.title}`;
  return (
    <ListRow
      {...rowProps}
      control={<IconButton icon="close" color="textSecondary" size={20} label={label} onPress={onRemove} />}
    />
  );
}

function SourcePageRow({ pageId, onRemove }: { pageId: string; onRemove(): void }): ReactElement {
  const { data: page, isPending } = usePage(pageId);
  const title = page?.deletedAt === null ? getPageTitle(page) : 'Deleted page';
  return <SourceRow icon="file-document-outline" tone="blue" title={isPending ? '' : title} onRemove={onRemove} />;
}

/** The pages and tags that chapters draw on. */
export function SourcesField({ control }: { control: Control<BriefFields> }): ReactElement {
  const { value: pageIds, onChange: setPageIds } = useController({ control, name: 'sourcePageIds' }).field;
  const { value: tags, onChange: setTags } = useController({ control, name: 'sourceTags' }).field;
  const { data: allTags = [] } = useTags();
  const [openSheet, setOpenSheet] = useState<'page' | 'tag' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasSources = pageIds.length + tags.length > 0;

  return (
    <>
      <ListGroup
        label="Sources"
        footnote={
          hasSources ? 'Sub-pages and nested tags are included.' : 'With none chosen, chapters draw on all your notes.'
        }
      >
        {pageIds.map(id => (
          <SourcePageRow key={id} pageId={id} onRemove={() => setPageIds(without(pageIds, id))} />
        ))}
        {tags.map(tag => (
          <SourceRow key={tag} icon="pound" tone="teal" title={tag} onRemove={() => setTags(without(tags, tag))} />
        ))}
        <ListRow icon="plus" title="Add a page" hasChevron={false} onPress={() => setOpenSheet('page')} />
        {allTags.length > 0 && (
          <ListRow icon="plus" title="Add a tag" hasChevron={false} onPress={() => setOpenSheet('tag')} />
        )}
      </ListGroup>
      {openSheet === 'page' && (
        <PagePickerSheet
          title="Add a source"
          onSelect={({ id }) => setPageIds(union(pageIds, [id]))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'tag' && (
        <TagPickerSheet
          tags={allTags}
          selectedTag={null}
          onSelect={tag => tag && setTags(union(tags, [tag]))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
