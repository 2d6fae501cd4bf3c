import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { openScreen } from '../../navigation/navigator';
import { AccountMascot, AppText, Touchable } from '../common';

export function ChatHeroCard(): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => openScreen('Chat')} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="sheetTitle" color="onPrimary">
          Knowledge Chat
        </AppText>
        <AppText variant="secondary" color="onPrimary">
          Ask your notes. Every answer shows its sources.
        </AppText>
      </View>
      <View style={styles.mascotFrame}>
        <AccountMascot size={52} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: 18,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1, gap: 2 },
  mascotFrame: { padding: 10, borderRadius: radius.round, backgroundColor: colors.white },
}));
