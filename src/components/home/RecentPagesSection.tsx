import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { fonts, spacing } from '../../constants/theme';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import { getPageTitle } from '../../domain/pages/pageText';
import { openDestination, openPage } from '../../navigation/navigator';
import type { RecentPage } from '../../storage/pages/pageRepository';
import { AppText, Card, SectionHeader, Touchable } from '../common';
import { PageIconTile } from '../pages/PageIconTile';

export function RecentPagesSection({ pages, nowMs }: { pages: RecentPage[]; nowMs: number }): ReactElement {
  return (
    <View>
      <SectionHeader title="Recent" action={{ label: 'All pages', onPress: () => openDestination('Pages') }} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {pages.map(page => (
          <Touchable key={page.id} onPress={() => openPage(page.id)}>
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
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  cards: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  card: { flexGrow: 1, width: 142, minHeight: 132, gap: spacing.xs, padding: 14 },
  title: { flexGrow: 1, marginTop: spacing.xs, fontFamily: fonts.semibold },
});
