import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TabStripProps<Value extends string> {
  tabs: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
  onLongPress?(value: Value): void;
  trailing?: ReactNode;
}

/** Underlined tabs that scroll horizontally across the parent's gutter. */
export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
  onLongPress,
  trailing,
}: TabStripProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              aria-label={tab.label}
              onPress={() => onChange(tab.value)}
              onLongPress={onLongPress && (() => onLongPress(tab.value))}
              style={[styles.tab, isSelected && styles.selected]}
            >
              {tab.icon && <Icon name={tab.icon} size={18} color={color} />}
              <AppText variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
                {tab.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {trailing}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tabs: { flexDirection: 'row', gap: spacing.lg },
  tab: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
  label: { maxWidth: 200 },
}));
