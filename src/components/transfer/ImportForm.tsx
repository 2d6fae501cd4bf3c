import { useState, type ReactElement, type ReactNode } from 'react';
import { formatByteCount } from '../../domain/media/fileSizes';
import { formatCount } from '../../domain/text/formatCount';
import { MAX_ENTRY_COUNT, MAX_PICKED_BYTES } from '../../domain/transfer/importLimits';
import type { ImportFormat } from '../../domain/transfer/importTypes';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useTransfer } from '../../hooks/transfer/useTransfer';
import { openScreen } from '../../navigation/navigator';
import type { Workspace } from '../../services/workspace/Workspace';
import { Button, ListGroup, ListRow, Screen } from '../common';
import { FormatCards } from './FormatCards';
import { importFormats } from './transferFormats';

export function ImportForm({
  header,
  initialFormat,
}: {
  header: ReactNode;
  initialFormat: ImportFormat;
}): ReactElement {
  const { session, step } = useTransfer();
  const runOperation = useRunOperation();
  const [format, setFormat] = useState(initialFormat);
  const isBusy = step.phase === 'running';

  // Document providers disagree on the media types of Markdown, CSV and zip, so a filter would hide such files.
  async function pickImportFiles({ platform }: Workspace): Promise<void> {
    const files = await platform.pickers.pickDocuments({
      types: ['any'],
      allowsMultiple: true,
      maxBytes: MAX_PICKED_BYTES,
    });
    if (files.length === 0) return;
    openScreen('Transfer');
    await session.previewImport(files, format);
  }

  async function pickBackup({ platform }: Workspace): Promise<void> {
    const [file] = await platform.pickers.pickDocuments({ types: ['any'] });
    if (!file) return;
    openScreen('Transfer');
    await session.previewRestore(file);
  }

  const limits = `${formatByteCount(MAX_PICKED_BYTES)} and ${formatCount(MAX_ENTRY_COUNT, 'file')}`;
  return (
    <Screen
      title="Import and export"
      footer={
        <Button
          label="Choose files"
          icon="folder-open-outline"
          disabled={isBusy}
          onPress={() => runOperation(pickImportFiles)}
        />
      }
    >
      {header}
      <FormatCards label="Bring in" options={importFormats} value={format} onChange={setFormat} />
      <ListGroup footnote={`Importing runs on this device, also offline. A zip can hold up to ${limits}.`}>
        <ListRow
          icon="backup-restore"
          tone="teal"
          title="Restore a backup"
          subtitle="Into an empty account"
          disabled={isBusy}
          onPress={() => runOperation(pickBackup)}
        />
      </ListGroup>
    </Screen>
  );
}
