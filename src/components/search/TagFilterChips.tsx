import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getRootTag } from '../../domain/search/tagPaths';
import { useTags } from '../../hooks/search/useIndexQueries';
import type { TagCount } from '../../storage/search/tagRepository';
import { Chip, ChipRow } from '../common';
import { TagPickerSheet } from './TagPickerSheet';

const MAX_TAG_CHIPS = 12;
/** A selected tag beyond this many chips could be off screen, so it moves to the front. */
const VISIBLE_CHIP_COUNT = 3;

interface TagFilterChipsProps {
  selectedTag: string | null;
  onSelect(tag: string | null): void;
}

/** One chip for each top-level tag. A chip with nested tags selects its tag, and lists them when pressed again. */
export function TagFilterChips({ selectedTag, onSelect }: TagFilterChipsProps): ReactElement | null {
  const { data: tags = [] } = useTags();
  const [pickerTags, setPickerTags] = useState<readonly TagCount[] | null>(null);
  if (tags.length === 0 && selectedTag === null) return null;

  const rootTags = tags.map(({ tag }) => tag).filter(tag => tag === getRootTag(tag));
  const selectedRoot = selectedTag === null ? null : getRootTag(selectedTag);
  const chipTags =
    selectedRoot === null || rootTags.slice(0, VISIBLE_CHIP_COUNT).includes(selectedRoot)
      ? rootTags
      : [selectedRoot, ...rootTags.filter(tag => tag !== selectedRoot)];

  function renderChip(rootTag: string): ReactElement {
    const tagFamily = tags.filter(({ tag }) => tag === rootTag || tag.startsWith(`${rootTag}/`));
    const hasNestedTags = tagFamily.length > 1;
    const isSelected = rootTag === selectedRoot;
    return (
      <Chip
        key={rootTag}
        label={`#${isSelected ? selectedTag : rootTag}`}
        isSelected={isSelected}
        trailingIcon={hasNestedTags ? 'chevron-down' : undefined}
        onPress={() => (isSelected && hasNestedTags ? setPickerTags(tagFamily) : onSelect(isSelected ? null : rootTag))}
      />
    );
  }

  return (
    <View style={styles.chips}>
      <ChipRow key={chipTags[0]}>
        <Chip label="All" isSelected={selectedTag === null} onPress={() => onSelect(null)} />
        {chipTags.slice(0, MAX_TAG_CHIPS).map(renderChip)}
        {chipTags.length > MAX_TAG_CHIPS && <Chip label="More tags" onPress={() => setPickerTags(tags)} />}
      </ChipRow>
      {pickerTags && (
        <TagPickerSheet
          tags={pickerTags}
          selectedTag={selectedTag}
          onSelect={onSelect}
          onClose={() => setPickerTags(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -spacing.sm },
});
