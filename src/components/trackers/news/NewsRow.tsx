import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import { formatRelativeTime } from '../../../domain/dates/formatDates';
import type { NewsItem } from '../../../domain/trackers/marketTypes';
import { AppText, Touchable } from '../../common';
import { NewsByline } from './NewsByline';

interface NewsRowProps {
  item: NewsItem;
  nowMs: number;
  /** Undefined in a list without read marks. */
  isUnread?: boolean;
  onPress(): void;
}

export function NewsRow({ item, nowMs, isUnread, onPress }: NewsRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {isUnread === true && <View role="img" aria-label="Unread" style={[styles.mark, styles.unreadMark]} />}
      {isUnread === false && <View style={styles.mark} />}
      <View style={styles.texts}>
        <AppText variant="secondaryStrong" color={isUnread === false ? 'textSecondary' : 'text'} numberOfLines={3}>
          {item.title}
        </AppText>
        <NewsByline item={item} timeText={formatRelativeTime(item.publishedAt, nowMs)} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  mark: { width: 8, height: 8, marginTop: 7, borderRadius: radius.round },
  unreadMark: { backgroundColor: colors.primary },
  texts: { flex: 1, gap: spacing.xs },
}));
