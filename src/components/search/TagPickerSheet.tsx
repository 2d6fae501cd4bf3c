import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { spacing } from '../../constants/theme';
import { normalizeTag } from '../../domain/search/tagPaths';
import { formatCount } from '../../domain/text/formatCount';
import type { TagCount } from '../../storage/search/tagRepository';
import { ListGroup, ListRow, SearchField, Sheet, useSheet } from '../common';

const MAX_TAGS_WITHOUT_SEARCH = 10;
const MAX_LISTED_TAGS = 60;

interface TagPickerSheetProps {
  /** Most used first. */
  tags: readonly TagCount[];
  selectedTag: string | null;
  /** Null clears the filter. */
  onSelect(tag: string | null): void;
  onClose(): void;
}

function getFootnote(tagCount: number, matchCount: number): string | undefined {
  if (tagCount === 0) return 'No tags yet. Type # and a word on any page to make one.';
  if (matchCount === 0) return 'No tag matches. Check the spelling.';
  return matchCount > MAX_LISTED_TAGS ? 'These are your most used tags. Search to find others.' : undefined;
}

export function TagPickerSheet({ tags, selectedTag, onSelect, onClose }: TagPickerSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const [searchText, setSearchText] = useState('');
  const hasSearch = tags.length > MAX_TAGS_WITHOUT_SEARCH;
  const searchedTag = normalizeTag(searchText);
  const matchingTags = tags.filter(({ tag }) => tag.includes(searchedTag));

  function selectTag(tag: string | null): void {
    onSelect(tag);
    sheet.close();
  }

  return (
    <Sheet
      sheet={sheet}
      title="Filter by tag"
      isTall={hasSearch}
      header={hasSearch && <SearchField placeholder="Search tags" value={searchText} onChangeText={setSearchText} />}
    >
      <ListGroup dividerInset={spacing.lg} footnote={getFootnote(tags.length, matchingTags.length)}>
        <ListRow title="All pages" isChecked={selectedTag === null} onPress={() => selectTag(null)} />
        {sortBy(matchingTags.slice(0, MAX_LISTED_TAGS), ['tag']).map(({ tag, pageCount }) => (
          <ListRow
            key={tag}
            title={`#${tag}`}
            value={formatCount(pageCount, 'page')}
            isChecked={tag === selectedTag}
            onPress={() => selectTag(tag)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
