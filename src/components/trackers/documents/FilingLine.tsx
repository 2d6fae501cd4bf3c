import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import { CELL_SEPARATOR } from '../../../domain/trackers/filings';
import { AppText } from '../../common';

const SUBHEADING_PATTERN = /^[A-Z][^.:;]{2,70}$/;

/** One paragraph, subheading or table row of a filing. */
export function FilingLine({ line }: { line: string }): ReactElement {
  const styles = useStyles();
  const [firstCell, ...otherCells] = line.split(CELL_SEPARATOR);
  if (otherCells.length === 0)
    return (
      <AppText selectable variant={SUBHEADING_PATTERN.test(line) ? 'button' : 'body'} style={styles.paragraph}>
        {line}
      </AppText>
    );
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" style={styles.labelCell}>
        {firstCell}
      </AppText>
      {otherCells.map((cell, index) => (
        <AppText key={index} selectable variant="caption" isNumeric style={styles.valueCell}>
          {cell}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  paragraph: { lineHeight: 25, paddingVertical: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  labelCell: { flexGrow: 1, flexBasis: 110 },
  valueCell: { minWidth: 66, maxWidth: '100%', textAlign: 'right' },
}));
