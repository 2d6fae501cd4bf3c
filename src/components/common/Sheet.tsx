import { useEffect, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View, type ScrollView } from 'react-native';
import ActionSheet, { useScrollHandlers, type ActionSheetRef } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import { BACKDROP_OPACITY, radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { restoreKeyboard } from './restoreKeyboard';
import { ToastHost } from './ToastHost';

export interface SheetController {
  ref: RefObject<ActionSheetRef | null>;
  /** Slides the sheet out. `afterClose` runs once it is unmounted, because iOS presents one modal at a time. */
  close(afterClose?: () => void): void;
  handleClosed(): void;
}

/** `onClose` must unmount the sheet. */
export function useSheet(onClose: () => void): SheetController {
  const ref = useRef<ActionSheetRef>(null);
  const afterCloseRef = useRef<() => void>(undefined);
  const onCloseRef = useRef(onClose);

  useEffect(() => {
    onCloseRef.current = onClose;
  });
  useEffect(() => () => afterCloseRef.current?.(), []);

  return {
    ref,
    close(afterClose) {
      afterCloseRef.current = afterClose;
      ref.current?.hide();
    },
    handleClosed: () => onCloseRef.current(),
  };
}

interface SheetProps {
  sheet: SheetController;
  title: string;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Stays below the scrolling content, such as the main button. */
  footer?: ReactNode;
  /** Gives the sheet a fixed height, for content whose length changes as the user types. */
  isTall?: boolean;
  /** Only the sheet's buttons close it then, so that a swipe, Back or a tap on the backdrop discards nothing. */
  hasUnsavedText?: boolean;
  children?: ReactNode;
}

const TALL_SHEET_HEIGHT = 600;
const RESIZE_DELAY_MS = 100;

/**
 * The library's own ScrollView passes `simultaneousHandlers`, which only gesture-handler's legacy components accept.
 * Without that relation, the sheet's pan gesture activates first and cancels the scroll.
 */
function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const scrollHandlers = useScrollHandlers<ScrollView>();
  return (
    <LegacyScrollView
      {...scrollHandlers}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </LegacyScrollView>
  );
}

/** A bottom sheet that opens when it mounts. */
export function Sheet({ sheet, title, header, footer, isTall, hasUnsavedText, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { ref } = sheet;
  // The library positions the sheet only when the sheet's own size changes, so each window resize changes it by a point.
  const [resizeCount, setResizeCount] = useState(0);
  const [windowHeight, setWindowHeight] = useState(0);
  // The delay lets the library store the new window size first, and keeps two changes from cancelling each other.
  useEffect(() => {
    const timer = setTimeout(() => setResizeCount(count => count + 1), RESIZE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [windowHeight]);
  // The library's pan gesture keeps the callbacks of the first render.
  const hasUnsavedTextRef = useRef(hasUnsavedText);
  useEffect(() => {
    hasUnsavedTextRef.current = hasUnsavedText;
  });
  const overlay = (
    <>
      <View style={styles.resizeProbe} onLayout={event => setWindowHeight(event.nativeEvent.layout.height)} />
      <ToastHost />
    </>
  );
  useEffect(() => {
    ref.current?.show();
    return restoreKeyboard;
  }, [ref]);

  return (
    <ActionSheet
      ref={ref}
      onOpen={restoreKeyboard}
      onClose={sheet.handleClosed}
      onRequestClose={() => !hasUnsavedTextRef.current}
      gestureEnabled
      drawUnderStatusBar={false}
      disableElevation
      defaultOverlayOpacity={BACKDROP_OPACITY}
      containerStyle={{
        ...styles.container,
        ...(isTall && { height: TALL_SHEET_HEIGHT + (resizeCount % 2) }),
      }}
      indicatorStyle={styles.indicator}
      backdropProps={{ accessible: false, focusable: false }}
      ExtraOverlayComponent={overlay}
    >
      <View style={[styles.titleRow, { paddingTop: resizeCount % 2 }]}>
        <AppText role="heading" variant="sheetTitle" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" variant="muted" onPress={sheet.close} />
      </View>
      {header ? <View style={styles.section}>{header}</View> : null}
      <SheetScrollView>{children}</SheetScrollView>
      {footer ? <View style={styles.section}>{footer}</View> : null}
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    // In dark mode, a dimmed surface has the sheet's own colour.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  resizeProbe: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  indicator: { width: 36, height: 5, marginTop: spacing.sm, backgroundColor: colors.border },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: 10,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  section: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  scroller: { flexShrink: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
