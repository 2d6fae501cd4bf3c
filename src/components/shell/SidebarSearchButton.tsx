import type { ReactElement } from 'react';
import { radius, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { openScreen } from '../../navigation/navigator';
import { AppText, Icon, Touchable } from '../common';

export function SidebarSearchButton(): ReactElement {
  return (
    <Touchable onPress={() => openScreen('Search')} style={useStyles().button}>
      <Icon name="magnify" size={20} />
      <AppText variant="secondary" color="textSecondary">
        Search
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
