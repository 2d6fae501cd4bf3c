import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, typography } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton, type FloatingButtonProps } from './FloatingButton';
import { CollapsedTitle, ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** `large` puts the title above the content; `inline` puts it in the header. */
  titleStyle?: 'large' | 'inline';
  /** Sits beside a large title. */
  titleAccessory?: ReactNode;
  /** False when the content has its own list. That list then adds the bottom safe-area inset. */
  isScrollable?: boolean;
  /** False when the content runs to the screen's edges. */
  hasGutter?: boolean;
  /** The width limit of the content column. */
  maxWidth?: number | '100%';
  background?: 'background' | 'surface';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: FloatingButtonProps;
  refreshControl?: ScrollViewProps['refreshControl'];
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const {
    title,
    subtitle,
    leading,
    center,
    actions,
    titleAccessory,
    footer,
    floatingButton,
    refreshControl,
    children,
  } = props;
  const {
    titleStyle = 'large',
    isScrollable = true,
    hasGutter = true,
    maxWidth = sizes.textColumn,
    background = 'background',
  } = props;
  const backgroundColor = useColors()[background];
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isTitleCollapsed, setIsTitleCollapsed] = useState(false);
  if (isTitleCollapsed && !isScrollable) setIsTitleCollapsed(false);
  const columnStyle = [styles.column, { maxWidth }, hasGutter && styles.gutter];

  const largeTitle = titleStyle === 'large' && title !== undefined && (
    <View style={[styles.titleRow, !hasGutter && styles.gutter]}>
      <View style={styles.fill}>
        <AppText role="heading" variant="screenTitle" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {titleAccessory}
    </View>
  );

  const footerView = footer ? (
    <View
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { maxWidth, backgroundColor, paddingBottom: insets.bottom + spacing.md }]}
    >
      {footer}
    </View>
  ) : null;

  const paddingBottom = floatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg + (footer ? 0 : insets.bottom);
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <ScreenHeader
        leading={leading}
        center={center ?? (largeTitle && isTitleCollapsed && <CollapsedTitle title={title} />)}
        actions={actions}
        {...(titleStyle === 'inline' && { title, subtitle })}
      />
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={event => setIsTitleCollapsed(event.nativeEvent.contentOffset.y > typography.screenTitle.fontSize)}
            style={styles.fill}
            contentContainerStyle={styles.grow}
          >
            <View style={[columnStyle, styles.grow, { paddingBottom }]}>
              {largeTitle}
              {children}
            </View>
          </KeyboardAwareScrollView>
          {footerView && <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerView}</KeyboardStickyView>}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
          <View style={[columnStyle, styles.fill]}>
            {largeTitle}
            {children}
          </View>
          {footerView}
        </KeyboardAvoidingView>
      )}
      {floatingButton && <FloatingButton {...floatingButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center', gap: spacing.lg },
  gutter: { paddingHorizontal: spacing.gutter },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  subtitle: { marginTop: spacing.xs },
  footer: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
