import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { hasErrorCode, ServerUnreachableError } from '../../api/apiErrors';
import {
  EmptyState,
  IconButton,
  MenuSheet,
  Screen,
  SectionHeader,
  TabStrip,
  type MenuItem,
} from '../../components/common';
import { PriceSection } from '../../components/trackers/charts/PriceSection';
import { EarningsTab } from '../../components/trackers/documents/EarningsTab';
import { FilingsTab } from '../../components/trackers/documents/FilingsTab';
import { AnalystsTab } from '../../components/trackers/financials/AnalystsTab';
import { FinancialsTab } from '../../components/trackers/financials/FinancialsTab';
import { MarketErrorState } from '../../components/trackers/MarketBoundary';
import { NewsTab } from '../../components/trackers/news/NewsTab';
import { useSecurityActions } from '../../components/trackers/watchlist/useSecurityActions';
import { spacing } from '../../constants/theme';
import { describeSecurity, isCompany, isSameSecurity } from '../../domain/trackers/securities';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useMarketRefresh } from '../../hooks/trackers/useMarketRefresh';
import { useQuote, useWatchlist } from '../../hooks/trackers/useTrackerQueries';
import type { RouteProps } from '../../navigation/routeTypes';
import { trackSecurity } from '../../services/trackers/watchlist';

const tabComponents = {
  News: NewsTab,
  Financials: FinancialsTab,
  Analysts: AnalystsTab,
  Filings: FilingsTab,
  Earnings: EarningsTab,
};
type TabName = keyof typeof tabComponents;

const tabNames: TabName[] = ['News', 'Financials', 'Analysts', 'Filings', 'Earnings'];
const tabs = tabNames.map(name => ({ value: name, label: name }));

export function SecurityScreen({ route: { params: security } }: RouteProps<'Security'>): ReactElement {
  const [tabName, setTabName] = useState<TabName>('News');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const refreshProps = useMarketRefresh();
  const runOperation = useRunOperation();
  const { buildNotesItem, buildRemoveItem } = useSecurityActions();
  const tracked = useWatchlist().data?.find(candidate => isSameSecurity(candidate, security));
  const { data: quote, error: quoteError } = useQuote(security);

  const TabContent = tabComponents[tabName];
  const notesItem = buildNotesItem(security);
  const addItem: MenuItem = {
    title: 'Add to watchlist',
    icon: 'plus-circle-outline',
    onPress: () => runOperation(workspace => trackSecurity(workspace, security)),
  };

  function renderContent(): ReactElement {
    if (hasErrorCode(quoteError, 'symbol_not_found')) {
      return (
        <EmptyState
          icon="magnify-close"
          tone="neutral"
          title="Symbol not found"
          message={`${security.symbol} may have been renamed or delisted. Your notes are kept.`}
          action={{ label: 'Open notes', variant: 'secondary', onPress: notesItem.onPress }}
        />
      );
    }
    if (!quote && quoteError instanceof ServerUnreachableError) {
      return <MarketErrorState error={quoteError} onRetry={() => refreshProps.onRefresh?.()} />;
    }
    return (
      <>
        <PriceSection security={security} />
        {isCompany(security) ? (
          <TabStrip<TabName> tabs={tabs} value={tabName} onChange={setTabName} />
        ) : (
          <View style={styles.newsHeader}>
            <SectionHeader title="News" />
          </View>
        )}
        <TabContent security={security} />
      </>
    );
  }

  return (
    <Screen
      titleStyle="inline"
      title={security.symbol}
      subtitle={describeSecurity(security)}
      refreshControl={<RefreshControl {...refreshProps} />}
      actions={
        <>
          <IconButton icon="file-document-edit-outline" label="Notes" onPress={notesItem.onPress} />
          <IconButton icon="dots-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
        </>
      }
    >
      {renderContent()}
      {isMenuOpen && (
        <MenuSheet
          title={security.symbol}
          items={[notesItem, tracked ? buildRemoveItem(tracked) : addItem]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  newsHeader: { marginBottom: -spacing.md },
});
