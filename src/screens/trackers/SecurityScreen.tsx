import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { hasErrorCode } from '../../api/apiErrors';
import { EmptyState, IconButton, MenuSheet, Screen, TabStrip, type MenuItem } from '../../components/common';
import { PriceSection } from '../../components/trackers/charts/PriceSection';
import { EarningsTab } from '../../components/trackers/documents/EarningsTab';
import { FilingsTab } from '../../components/trackers/documents/FilingsTab';
import { AnalystsTab } from '../../components/trackers/financials/AnalystsTab';
import { FinancialsTab } from '../../components/trackers/financials/FinancialsTab';
import { NewsTab } from '../../components/trackers/news/NewsTab';
import { useSecurityActions } from '../../components/trackers/watchlist/useSecurityActions';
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

const companyTabNames: TabName[] = ['News', 'Financials', 'Analysts', 'Filings', 'Earnings'];
const otherTabNames: TabName[] = ['News'];

export function SecurityScreen({ route: { params: security } }: RouteProps<'Security'>): ReactElement {
  const [tabName, setTabName] = useState<TabName>('News');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const refreshProps = useMarketRefresh();
  const runOperation = useRunOperation();
  const { buildNotesItem, buildRemoveItem } = useSecurityActions();
  const tracked = useWatchlist().data?.find(candidate => isSameSecurity(candidate, security));
  const isUnknownSymbol = hasErrorCode(useQuote(security).error, 'symbol_not_found');

  const tabs = (isCompany(security) ? companyTabNames : otherTabNames).map(name => ({ value: name, label: name }));
  const TabContent = tabComponents[tabName];
  const notesItem = buildNotesItem(security);
  const addItem: MenuItem = {
    title: 'Add to watchlist',
    icon: 'plus-circle-outline',
    onPress: () => runOperation(workspace => trackSecurity(workspace, security)),
  };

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
      {isUnknownSymbol ? (
        <EmptyState
          icon="magnify-close"
          tone="neutral"
          title="Symbol not found"
          message={`${security.symbol} may have been renamed or delisted. Your notes are kept.`}
          action={{ label: 'Open notes', variant: 'secondary', onPress: notesItem.onPress }}
        />
      ) : (
        <>
          <PriceSection security={security} />
          <TabStrip<TabName> tabs={tabs} value={tabName} onChange={setTabName} />
          <TabContent security={security} />
        </>
      )}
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
