import { useState, type ReactElement, type ReactNode } from 'react';
import { useTransfer } from '../../hooks/transfer/useTransfer';
import { openScreen } from '../../navigation/navigator';
import type { OutputFormat } from '../../services/transfer/export/exportFiles';
import type { ExportScope } from '../../services/transfer/export/exportMarkdown';
import { Button, Screen } from '../common';
import { ExportScopeList } from './ExportScopeList';
import { FormatCards } from './FormatCards';
import { exportFormats } from './transferFormats';

interface ExportFormProps {
  header: ReactNode;
  initialFormat: OutputFormat;
  initialPageId: string | null;
}

export function ExportForm({ header, initialFormat, initialPageId }: ExportFormProps): ReactElement {
  const { session, step } = useTransfer();
  const [format, setFormat] = useState(initialFormat);
  const [scope, setScope] = useState<ExportScope>({ pageId: initialPageId, includesSubPages: true });
  const isBackup = format === 'backup';

  function startExport(): void {
    void (isBackup ? session.startBackup() : session.startMarkdownExport(scope));
    openScreen('Transfer');
  }

  return (
    <Screen
      title="Import and export"
      footer={
        <Button
          label={isBackup ? 'Make a backup' : 'Export as Markdown'}
          icon="tray-arrow-up"
          disabled={step.phase === 'running'}
          onPress={startExport}
        />
      }
    >
      {header}
      <FormatCards label="Format" options={exportFormats} value={format} onChange={setFormat} />
      {!isBackup && <ExportScopeList scope={scope} onChange={setScope} />}
    </Screen>
  );
}
