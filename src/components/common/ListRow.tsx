import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { sizes, spacing, type Tone } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  /** A string, or inline Text content. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** The line limit of the title and of the subtitle. */
  lineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Secondary text before the accessory. */
  value?: string;
  /** Content that is not interactive, such as a badge. */
  trailing?: ReactNode;
  /** An interactive control. It sits beside the row's touch target, so that screen readers reach both. */
  control?: ReactNode;
  /** Defaults to true when the row has `onPress` and no control. */
  hasChevron?: boolean;
  /** Makes the row a radio option with a check mark. */
  isChecked?: boolean;
  /** Marks the row whose detail is open. */
  isHighlighted?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    lineCount = 2,
    icon,
    tone,
    leading,
    value,
    trailing,
    control,
    isChecked,
    isHighlighted,
    isDestructive,
    disabled,
    onPress,
    onLongPress,
  } = props;
  const { hasChevron = Boolean(onPress) && !control && !isDestructive && isChecked === undefined } = props;
  const styles = useStyles();

  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'rose' : tone} />)}
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={isDestructive ? 'rose' : 'text'} numberOfLines={lineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {isChecked && <Icon name="check" color="primary" />}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </>
  );

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'radio'}
          aria-checked={isChecked}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          disabled={disabled}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const ROW_PADDING = 14;

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: colors.primaryTint },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
}));
