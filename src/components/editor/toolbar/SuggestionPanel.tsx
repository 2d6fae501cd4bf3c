import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { radius, shadows, sizes, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useListKeys } from '../../../hooks/commands/useListKeys';

interface SuggestionPanelProps {
  query: string;
  items: readonly { onPress(): void }[];
  onDismiss(): void;
  /** `selectedIndex` is null until an arrow key is pressed. */
  children(selectedIndex: number | null): ReactNode;
}

/** The panel's share of the window, which leaves the edited line visible above it and the keyboard. */
const MAX_HEIGHT_FRACTION = 0.25;

/** Choices above the toolbar. The panel takes no focus, so every key still reaches the block's input. */
export function SuggestionPanel({ query, items, onDismiss, children }: SuggestionPanelProps): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const scrollRef = useRef<ScrollView>(null);
  const contentHeightRef = useRef(0);
  const selectedIndex = useListKeys({
    itemCount: items.length,
    resetKey: query,
    onSelect: index => items[index]?.onPress(),
    onCancel: onDismiss,
  });
  const selectedFraction = (selectedIndex ?? 0) / items.length;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      y: Math.max(0, selectedFraction * contentHeightRef.current - sizes.row),
      animated: false,
    });
  }, [selectedFraction, query]);

  return (
    <View role="group" aria-label="Suggestions" style={styles.card}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={(_width, height) => (contentHeightRef.current = height)}
        style={{ maxHeight }}
      >
        {children(selectedIndex)}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    margin: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
