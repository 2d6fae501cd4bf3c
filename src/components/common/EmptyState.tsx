import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { radius, spacing, type Tone } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { AccountMascot } from './Mascot';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without an icon, the user's mascot is shown. */
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon name={icon} size={40} color={tone} />
        </View>
      ) : (
        <AccountMascot size={160} hasBackdrop />
      )}
      <View style={styles.column}>
        <AppText role="heading" variant="sheetTitle" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {action && (
        <View style={styles.column}>
          <Button {...action} />
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  iconCircle: { width: 88, height: 88, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  column: { width: '100%', maxWidth: 310, gap: spacing.sm },
});
