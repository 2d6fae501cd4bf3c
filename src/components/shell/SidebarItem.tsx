import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText, Badge, Icon, Touchable } from '../common';

interface SidebarItemProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isActive?: boolean;
  isSecondary?: boolean;
  badgeCount?: number;
}

export function SidebarItem({
  icon,
  label,
  onPress,
  isActive,
  isSecondary,
  badgeCount = 0,
}: SidebarItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={[styles.item, isActive && styles.active]}
    >
      <Icon name={icon} size={isSecondary ? 20 : 22} color={isActive ? 'primary' : 'textSecondary'} />
      <AppText
        variant={isSecondary ? 'secondary' : 'rowTitle'}
        color={isActive ? 'primary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {badgeCount > 0 && <Badge label={String(badgeCount)} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  active: { backgroundColor: colors.primaryTint },
  label: { flex: 1 },
}));
