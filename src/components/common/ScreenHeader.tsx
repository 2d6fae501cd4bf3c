import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/core/useLayout';
import { goBack } from '../../navigation/navigator';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the back button. Null shows nothing. */
  leading?: ReactNode;
  /** Replaces the title. */
  center?: ReactNode;
  actions?: ReactNode;
}

export function BackButton({ onPress = goBack }: { onPress?(): void }): ReactElement {
  return <IconButton icon="chevron-left" label="Back" size={28} onPress={onPress} />;
}

/** Repeats a large title that has scrolled out of view. Screen readers still have the large one. */
export function CollapsedTitle({ title }: { title: string }): ReactElement {
  return (
    <View aria-hidden>
      <AppText variant="section" numberOfLines={1}>
        {title}
      </AppText>
    </View>
  );
}

/** The bar under the status bar. It includes the top safe-area inset. */
export function ScreenHeader({ title, subtitle, leading, center, actions }: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paneMargin = useLayout().hasThreePanes ? spacing.md : 0;
  return (
    <View style={[styles.header, { marginTop: insets.top + paneMargin, marginBottom: paneMargin / 2 }]}>
      {leading === undefined ? <BackButton /> : leading}
      <View style={styles.center}>
        {center}
        {title ? (
          <AppText role="heading" variant="section" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  center: { flex: 1, paddingHorizontal: spacing.sm },
});
