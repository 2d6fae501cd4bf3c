import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { Icon } from '../common';

/** Layout rounds to device pixels, so a smaller overflow is not a column. */
const MIN_OVERFLOW_WIDTH = 2;

/** Scrolls a table's columns sideways. A chevron shows that there are more, also when the edge falls between two. */
export function ColumnScroller({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.frame} onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        focusable
        contentContainerStyle={styles.content}
        onContentSizeChange={width => setContentWidth(width)}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.x > 0)}
      >
        {children}
      </ScrollView>
      {!isScrolled && contentWidth - viewportWidth > MIN_OVERFLOW_WIDTH && (
        <View aria-hidden style={styles.indicator}>
          <Icon name="chevron-right" size={12} color="primary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1 },
  content: { flexGrow: 1 },
  indicator: {
    position: 'absolute',
    top: 6,
    right: 0,
    width: 12,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    backgroundColor: colors.primaryTint,
    pointerEvents: 'none',
  },
}));
