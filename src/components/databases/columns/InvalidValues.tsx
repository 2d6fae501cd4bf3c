import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { ColumnDraft } from '../../../domain/databases/columns/columnDrafts';
import { formatCount } from '../../../domain/text/formatCount';
import { AppText, Button } from '../../common';

const INITIAL_VALUE_COUNT = 3;
const VALUES_PER_STEP = 20;

/** Lists the values of a column that do not fit its type, each with the title of its row. */
export function InvalidValues({
  column,
  rowTitles,
}: {
  column: ColumnDraft;
  rowTitles: readonly string[];
}): ReactElement {
  const { invalidRowIndexes, texts } = column;
  const styles = useStyles();
  const [shownCount, setShownCount] = useState(INITIAL_VALUE_COUNT);
  return (
    <View style={styles.panel}>
      <AppText variant="label" color="amber">
        {formatCount(invalidRowIndexes.length, 'value doesn’t', 'values don’t')} fit and will be left empty
      </AppText>
      {invalidRowIndexes.slice(0, shownCount).map(rowIndex => (
        <AppText key={rowIndex} variant="caption" numberOfLines={2}>
          “{texts[rowIndex]?.trim()}” in {rowTitles[rowIndex]}
        </AppText>
      ))}
      {invalidRowIndexes.length > shownCount && (
        <Button
          isCompact
          label="Show more"
          variant="plain"
          onPress={() => setShownCount(shownCount + VALUES_PER_STEP)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.field, backgroundColor: colors.amberTint },
}));
