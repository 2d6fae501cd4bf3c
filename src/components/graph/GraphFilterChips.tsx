import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { LinkKind } from '../../domain/graph/graphTypes';
import { useTags } from '../../hooks/search/useIndexQueries';
import type { GraphFilter } from '../../storage/graph/graphRepository';
import { Chip, ChipRow } from '../common';
import { TagPickerSheet } from '../search/TagPickerSheet';

const kindChips: { kind: LinkKind; label: string }[] = [
  { kind: 'wiki', label: 'Links' },
  { kind: 'semantic', label: 'Similar' },
];

interface GraphFilterChipsProps {
  filter: GraphFilter;
  onChange(filter: GraphFilter): void;
  /** Present while the graph shows one page's neighbourhood. */
  onClearFocus?(): void;
}

export function GraphFilterChips({ filter, onChange, onClearFocus }: GraphFilterChipsProps): ReactElement {
  const { data: tags = [] } = useTags();
  const [isPickingTag, setIsPickingTag] = useState(false);
  return (
    <View style={styles.chips}>
      <ChipRow>
        {kindChips.map(({ kind, label }) => (
          <Chip
            key={kind}
            label={label}
            isSelected={filter.kinds.includes(kind)}
            onPress={() => onChange({ ...filter, kinds: xor(filter.kinds, [kind]) })}
          />
        ))}
        {onClearFocus && (
          <Chip
            label="Nearby"
            accessibilityLabel="Nearby pages. Show all pages"
            trailingIcon="close"
            onPress={onClearFocus}
          />
        )}
        {(tags.length > 0 || filter.tag !== null) && (
          <Chip
            label={filter.tag === null ? 'Any tag' : `#${filter.tag}`}
            trailingIcon="chevron-down"
            onPress={() => setIsPickingTag(true)}
          />
        )}
      </ChipRow>
      {isPickingTag && (
        <TagPickerSheet
          tags={tags}
          selectedTag={filter.tag}
          onSelect={tag => onChange({ ...filter, tag })}
          onClose={() => setIsPickingTag(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { marginBottom: -spacing.lg, paddingHorizontal: spacing.gutter },
});
