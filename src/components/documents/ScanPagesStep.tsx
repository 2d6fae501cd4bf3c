import { useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/text/formatCount';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import type { ScannerEngineTasks } from '../../hooks/documents/useScannerEngine';
import { openScreen } from '../../navigation/navigator';
import { getScanDraftStore, type ScanPage } from '../../services/documents/ScanDraftStore';
import { cropScanPage, moveScanPage, removeScanPage } from '../../services/documents/scanPages';
import { recognizeScanText } from '../../services/documents/scanText';
import { Button, ConfirmSheet, IconButton, MenuSheet, Screen, type MenuItem } from '../common';
import { ScanPageGrid } from './ScanPageGrid';
import { TaskProgressCard } from './TaskProgressCard';

interface ScanPagesStepProps {
  pages: ScanPage[];
  scanner: ScannerEngineTasks;
  onAddPhotos(source: 'camera' | 'library'): void;
  onAdjustCrop(page: ScanPage): void;
}

type OpenSheet = { name: 'source' | 'discard' } | { name: 'page' | 'remove'; page: ScanPage };

export function ScanPagesStep({ pages, scanner, onAddPhotos, onAdjustCrop }: ScanPagesStepProps): ReactElement {
  const { engine, runningTask, runTask } = scanner;
  const runOperation = useRunOperation();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openText(): void {
    runTask('Recognising text', async (workspace, context) => {
      await recognizeScanText(workspace, engine, context);
      openScreen('ScanText');
    });
  }

  function getPageActions(page: ScanPage): (MenuItem | false)[] {
    const index = pages.indexOf(page);
    const rotatedPage = { ...page, quarterTurns: (page.quarterTurns + 1) % 4 };
    const moveTo = (targetIndex: number): void => runOperation(workspace => moveScanPage(workspace, page, targetIndex));
    return [
      { title: 'Adjust crop', icon: 'crop', onPress: () => onAdjustCrop(page) },
      {
        title: 'Rotate',
        icon: 'rotate-right',
        onPress: () => runTask('Rotating', workspace => cropScanPage(workspace, engine, rotatedPage)),
      },
      index > 0 && { title: 'Move earlier', icon: 'arrow-left', onPress: () => moveTo(index - 1) },
      index < pages.length - 1 && { title: 'Move later', icon: 'arrow-right', onPress: () => moveTo(index + 1) },
      {
        title: 'Remove',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => setOpenSheet({ name: 'remove', page }),
      },
    ];
  }

  const isRecognized = pages.every(page => page.text !== null);
  return (
    <Screen
      title="Scanner"
      subtitle={`${formatCount(pages.length, 'page')} in this scan`}
      actions={
        <IconButton
          icon="trash-can-outline"
          label="Discard scan"
          disabled={runningTask !== null}
          onPress={() => setOpenSheet({ name: 'discard' })}
        />
      }
      footer={
        runningTask ? (
          <TaskProgressCard task={runningTask} />
        ) : (
          <Button icon="text-recognition" label={isRecognized ? 'Review text' : 'Recognise text'} onPress={openText} />
        )
      }
    >
      <ScanPageGrid
        pages={pages}
        disabled={runningTask !== null}
        onSelect={page => setOpenSheet({ name: 'page', page })}
        onAdd={() => setOpenSheet({ name: 'source' })}
      />
      {openSheet?.name === 'source' && (
        <MenuSheet
          title="Add a page"
          items={[
            { title: 'Take a photo', icon: 'camera-outline', onPress: () => onAddPhotos('camera') },
            { title: 'Choose from library', icon: 'image-multiple-outline', onPress: () => onAddPhotos('library') },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'page' && (
        <MenuSheet
          title={`Page ${pages.indexOf(openSheet.page) + 1}`}
          items={getPageActions(openSheet.page)}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'remove' && (
        <ConfirmSheet
          isDestructive
          title="Remove this page?"
          message="Its photo and text will be removed from the scan."
          confirmLabel="Remove page"
          onConfirm={() => runOperation(workspace => removeScanPage(workspace, openSheet.page))}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'discard' && (
        <ConfirmSheet
          isDestructive
          title="Discard this scan?"
          message="Its photos and text haven’t been saved to your notebook."
          confirmLabel="Discard scan"
          onConfirm={() => runOperation(workspace => getScanDraftStore(workspace).clearDraft())}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
