import { useState, type ReactElement } from 'react';
import { Banner, SegmentedControl } from '../../components/common';
import { ExportForm } from '../../components/transfer/ExportForm';
import { ImportForm } from '../../components/transfer/ImportForm';
import { transferTitles } from '../../components/transfer/transferFormats';
import { useTransfer } from '../../hooks/transfer/useTransfer';
import { openScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import type { TransferStep } from '../../services/transfer/TransferSession';

type Tab = 'import' | 'export';

const tabs = [
  { value: 'import', label: 'Import' },
  { value: 'export', label: 'Export' },
] as const;

const phaseDescriptions: Record<TransferStep['phase'], string | null> = {
  idle: null,
  cancelled: null,
  running: 'in progress',
  importPreview: 'ready to start',
  restorePreview: 'ready to start',
  imported: 'finished',
  restored: 'finished',
  exported: 'ready to save',
  failed: 'stopped',
};

export function ImportExportScreen({ route }: RouteProps<'ImportExport'>): ReactElement {
  const { format = 'markdown', exportFormat, pageId = null } = route.params ?? {};
  const [tab, setTab] = useState<Tab>(exportFormat ? 'export' : 'import');
  const { kind, step } = useTransfer();
  const phaseDescription = phaseDescriptions[step.phase];

  const header = (
    <>
      <SegmentedControl<Tab> options={tabs} value={tab} onChange={setTab} />
      {phaseDescription !== null && (
        <Banner
          tone="blue"
          icon="swap-vertical"
          message={`${transferTitles[kind]} ${phaseDescription}`}
          action={{ label: 'Show', onPress: () => openScreen('Transfer') }}
        />
      )}
    </>
  );
  if (tab === 'import') return <ImportForm header={header} initialFormat={format} />;
  return <ExportForm header={header} initialFormat={exportFormat ?? 'markdown'} initialPageId={pageId} />;
}
