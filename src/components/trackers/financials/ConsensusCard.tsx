import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../../constants/theme';
import { createThemedStyles, useColors } from '../../../context/ThemeContext';
import { formatCount } from '../../../domain/text/formatCount';
import type { AnalystRating, RatingValue } from '../../../domain/trackers/marketTypes';
import { AppText, Card } from '../../common';
import { ratingAppearances } from './ratingAppearances';

interface ConsensusCardProps {
  consensus: RatingValue;
  ratings: readonly AnalystRating[];
}

export function ConsensusCard({ consensus, ratings }: ConsensusCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card>
      <View>
        <AppText variant="caption" color="textSecondary">
          Consensus of {formatCount(ratings.length, 'firm')}, past 12 months
        </AppText>
        <AppText variant="sheetTitle" color={ratingAppearances[consensus].tone}>
          {ratingAppearances[consensus].label}
        </AppText>
      </View>
      <View style={styles.distribution}>
        {Object.entries(ratingAppearances).map(([value, { label, tone }]) => {
          const firmCount = ratings.filter(({ rating }) => rating === value).length;
          return (
            <View key={value} accessible style={styles.row}>
              <AppText variant="caption" color="textSecondary" style={styles.label}>
                {label}
              </AppText>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    { width: `${(firmCount / ratings.length) * 100}%`, backgroundColor: colors[tone] },
                  ]}
                />
              </View>
              <AppText variant="label" isNumeric style={styles.count}>
                {firmCount}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  distribution: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: 76 },
  track: { flex: 1, borderRadius: radius.round, backgroundColor: colors.surfaceMuted },
  bar: { height: 8, borderRadius: radius.round },
  count: { minWidth: 20, textAlign: 'right' },
}));
