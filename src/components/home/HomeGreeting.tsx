import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountMascot, AppText } from '../common';

function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeGreeting({ nowMs, hasMascot }: { nowMs: number; hasMascot: boolean }): ReactElement {
  const now = dayjs(nowMs);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {now.format('dddd, D MMMM')}
        </AppText>
        <AppText role="heading" variant="screenTitle">
          {getGreeting(now.hour())}
        </AppText>
      </View>
      {hasMascot && <AccountMascot size={52} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
