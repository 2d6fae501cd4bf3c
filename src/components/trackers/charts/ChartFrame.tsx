import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import { getUserMessage } from '../../../domain/errors';
import type { ChartSize } from '../../../domain/trackers/chartGeometry';
import type { MarketData } from '../../../hooks/trackers/useMarketData';
import { AppText, Button } from '../../common';

interface ChartFrameProps<Data> {
  marketData: MarketData<Data>;
  height: number;
  /** Replaces the chart when the loaded data cannot be drawn. */
  emptyMessage: string | null;
  children(data: Data, size: ChartSize): ReactNode;
}

/** Measures a chart's width, and keeps its height through the loading, error and empty states. */
export function ChartFrame<Data>({ marketData, height, emptyMessage, children }: ChartFrameProps<Data>): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { data, error, refetch } = marketData;

  function renderContent(): ReactNode {
    if (data && emptyMessage === null) return width > 0 && children(data, { width, height });
    if (!data && !error) return <View accessible role="progressbar" aria-label="Loading" style={styles.placeholder} />;
    return (
      <View style={styles.placeholder}>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {data ? emptyMessage : getUserMessage(error)}
        </AppText>
        {!data && <Button label="Reload chart" variant="plain" isCompact onPress={refetch} />}
      </View>
    );
  }

  return (
    <View style={{ minHeight: height }} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {renderContent()}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
