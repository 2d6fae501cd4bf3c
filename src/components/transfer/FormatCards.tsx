import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText, Card, GroupLabel, Icon, IconTile, Touchable } from '../common';
import type { FormatOption } from './transferFormats';

interface FormatCardsProps<Value extends string> {
  label: string;
  options: readonly FormatOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A two-column grid of cards of which one is selected, with the selected one's explanation below. */
export function FormatCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FormatCardsProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedOption = options.find(option => option.value === value);
  return (
    <View style={styles.group}>
      <GroupLabel>{label}</GroupLabel>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option === selectedOption}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          >
            <Card isPadded={false} style={[styles.card, option === selectedOption && styles.selectedCard]}>
              <View style={styles.iconRow}>
                <IconTile icon={option.icon} tone={option.tone} size={40} />
                {option === selectedOption && <Icon name="check-circle" size={22} color="primary" />}
              </View>
              <AppText variant="button">{option.label}</AppText>
              <AppText variant="caption" color="textSecondary">
                {option.detail}
              </AppText>
            </Card>
          </Touchable>
        ))}
      </View>
      <View style={styles.explanation}>
        <Icon name="information-outline" size={18} color="primary" />
        <AppText variant="caption" style={styles.explanationText}>
          {selectedOption?.explanation}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs, marginBottom: 0 },
  cell: { width: '50%', padding: spacing.xs },
  card: { flexGrow: 1, gap: 2, padding: spacing.md + 1 },
  selectedCard: { borderWidth: 2, borderColor: colors.primary, padding: spacing.md },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
  explanation: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.primaryTint,
  },
  explanationText: { flex: 1 },
}));
