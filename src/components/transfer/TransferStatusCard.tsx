import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { spacing, type Tone } from '../../constants/theme';
import { AppText, Card, IconTile } from '../common';

interface TransferStatusCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function TransferStatusCard({ icon, tone, title, detail, children }: TransferStatusCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={styles.texts}>
          <AppText variant="section" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" isNumeric>
            {detail}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
