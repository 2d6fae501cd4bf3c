import { useState, type ReactElement } from 'react';
import { Banner, SegmentedControl } from '../../components/common';
import { ExportForm } from '../../components/transfer/ExportForm';
import { ImportForm } from '../../components/transfer/ImportForm';
import { describeTransfer } from '../../components/transfer/transferStatus';
import { useTransfer } from '../../hooks/transfer/useTransfer';
import { openScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';

type Tab = 'import' | 'export';

const tabs = [
  { value: 'import', label: 'Import' },
  { value: 'export', label: 'Export' },
] as const;

export function ImportExportScreen({ route }: RouteProps<'ImportExport'>): ReactElement {
  const { format = 'markdown', exportFormat, pageId = null } = route.params ?? {};
  const [tab, setTab] = useState<Tab>(exportFormat ? 'export' : 'import');
  const { kind, step } = useTransfer();
  const statusMessage = describeTransfer(kind, step);

  const header = (
    <>
      <SegmentedControl<Tab> options={tabs} value={tab} onChange={setTab} />
      {statusMessage !== null && (
        <Banner
          tone="blue"
          icon="swap-vertical"
          message={statusMessage}
          action={{ label: 'Show', onPress: () => openScreen('Transfer') }}
        />
      )}
    </>
  );
  if (tab === 'import') return <ImportForm header={header} initialFormat={format} />;
  return <ExportForm header={header} initialFormat={exportFormat ?? 'markdown'} initialPageId={pageId} />;
}
