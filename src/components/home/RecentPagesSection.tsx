import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { fonts, spacing } from '../../constants/theme';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import { getPageTitle } from '../../domain/pages/pageText';
import { useLayout } from '../../hooks/core/useLayout';
import { openDestination, openPage } from '../../navigation/navigator';
import type { RecentPage } from '../../storage/pages/pageRepository';
import { AppText, Card, SectionHeader, Touchable } from '../common';
import { PageIconTile } from '../pages/PageIconTile';

const GRID_PAGE_COUNT = 6;

/** A row that scrolls on a phone, and a grid of three columns beside the fixed sidebar. */
export function RecentPagesSection({ pages, nowMs }: { pages: RecentPage[]; nowMs: number }): ReactElement {
  const isGrid = useLayout().hasFixedSidebar;
  const cards = pages.map(page => (
    <Touchable key={page.id} onPress={() => openPage(page.id)} style={isGrid ? styles.gridCell : styles.rowCell}>
      <Card style={styles.card}>
        <PageIconTile page={page} />
        <AppText variant="secondary" numberOfLines={2} style={styles.title}>
          {getPageTitle(page)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatRelativeTime(page.editedAt, nowMs)}
        </AppText>
      </Card>
    </Touchable>
  ));

  return (
    <View>
      <SectionHeader title="Recent" action={{ label: 'All pages', onPress: () => openDestination('Pages') }} />
      {isGrid ? (
        <View style={styles.grid}>{cards.slice(0, GRID_PAGE_COUNT)}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.row}
        >
          {cards}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  row: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  rowCell: { width: 142 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5, marginTop: -5 },
  gridCell: { width: '33.33%', padding: 5 },
  card: { flexGrow: 1, minHeight: 132, gap: spacing.xs, padding: 14 },
  title: { flexGrow: 1, marginTop: spacing.xs, fontFamily: fonts.semibold },
});
