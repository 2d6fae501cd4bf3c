import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { DatabaseRow } from '../../../domain/databases/databaseTypes';
import { getPageTitle } from '../../../domain/pages/pageText';
import { openPage } from '../../../navigation/navigator';
import { IconButton, Touchable } from '../../common';
import { BoardCard, type BoardCardProps } from './BoardCard';

interface PressableCardProps extends BoardCardProps {
  /** Replaces the card with an outline of the same size. */
  isDragged: boolean;
  onOpenMenu(row: DatabaseRow): void;
}

export const PressableCard = memo(function PressableCard({
  isDragged,
  onOpenMenu,
  ...cardProps
}: PressableCardProps): ReactElement {
  const { row } = cardProps;
  const styles = useStyles();
  const wasLiftedRef = useRef(false);

  useEffect(() => {
    if (isDragged) wasLiftedRef.current = true;
  }, [isDragged]);

  /** The release that ends a drag is not a press. */
  function openUnlessLifted(): void {
    if (!wasLiftedRef.current) openPage(row.id);
    wasLiftedRef.current = false;
  }

  return (
    <View>
      {isDragged && <View style={[StyleSheet.absoluteFill, styles.placeholder]} />}
      <View collapsable={false} style={isDragged && styles.hidden}>
        <Touchable onPressIn={() => (wasLiftedRef.current = false)} onPress={openUnlessLifted}>
          <BoardCard {...cardProps} />
        </Touchable>
        <View style={styles.menuButton}>
          <IconButton
            icon="dots-horizontal"
            label={`Actions for ${getPageTitle(row)}`}
            size={18}
            color="textSecondary"
            onPress={() => onOpenMenu(row)}
          />
        </View>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  placeholder: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    opacity: 0.5,
  },
  hidden: { opacity: 0 },
  menuButton: { position: 'absolute', top: 1, right: 0 },
}));
