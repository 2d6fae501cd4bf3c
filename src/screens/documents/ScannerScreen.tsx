import { useState, type ReactElement } from 'react';
import { EmptyState, ListSkeleton, Screen } from '../../components/common';
import { EngineHost } from '../../components/documents/EngineHost';
import { ScanCropStep } from '../../components/documents/ScanCropStep';
import { ScanPagesStep } from '../../components/documents/ScanPagesStep';
import { TaskProgressCard } from '../../components/documents/TaskProgressCard';
import { useMediaPicker } from '../../components/media/useMediaPicker';
import type { CropCorners } from '../../domain/documents/cropCorners';
import { MAX_SCAN_DIMENSION } from '../../domain/documents/scannerProtocol';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useScanDraft } from '../../hooks/documents/useScanDraft';
import { useScannerEngine } from '../../hooks/documents/useScannerEngine';
import type { ScanPage } from '../../services/documents/ScanDraftStore';
import { addScanPhotos, cropScanPage, removeScanPage } from '../../services/documents/scanPages';

export function ScannerScreen(): ReactElement {
  const { pages, isLoaded } = useScanDraft();
  const scanner = useScannerEngine();
  const { engine, runningTask, runTask } = scanner;
  const runOperation = useRunOperation();
  const { openSource, isPicking, mediaPickerElement } = useMediaPicker();
  const [adjustedPageId, setAdjustedPageId] = useState<string | null>(null);
  const pageToCrop = pages.find(page => page.id === adjustedPageId || page.croppedName === null);
  const isBusy = isPicking || runningTask !== null;

  function addPhotos(source: 'camera' | 'library'): void {
    openSource({ source, kind: 'image', maxDimension: MAX_SCAN_DIMENSION }, photos =>
      runTask('Finding the page', (workspace, context) => addScanPhotos(workspace, engine, photos, context)),
    );
  }

  function confirmCrop(page: ScanPage, corners: CropCorners): void {
    runTask('Cropping', async workspace => {
      await cropScanPage(workspace, engine, { ...page, corners });
      setAdjustedPageId(null);
    });
  }

  function cancelCrop(page: ScanPage): void {
    if (page.croppedName === null) runOperation(workspace => removeScanPage(workspace, page));
    else setAdjustedPageId(null);
  }

  function renderStep(): ReactElement {
    if (pageToCrop) {
      return (
        <ScanCropStep
          key={pageToCrop.id}
          page={pageToCrop}
          pageNumber={pages.indexOf(pageToCrop) + 1}
          isBusy={isBusy}
          onConfirm={corners => confirmCrop(pageToCrop, corners)}
          onCancel={() => cancelCrop(pageToCrop)}
        />
      );
    }
    if (pages.length > 0)
      return (
        <ScanPagesStep
          pages={pages}
          scanner={scanner}
          onAddPhotos={addPhotos}
          onAdjustCrop={page => setAdjustedPageId(page.id)}
        />
      );
    return (
      <Screen title="Scanner" footer={runningTask && <TaskProgressCard task={runningTask} />}>
        {isLoaded ? (
          <EmptyState
            icon="line-scan"
            tone="amber"
            title="Turn paper into a page"
            message="Photograph printed pages in English. Sheaf straightens them and reads the text on this device, even offline."
            action={{
              label: 'Take a photo',
              icon: 'camera-outline',
              disabled: isBusy,
              onPress: () => addPhotos('camera'),
            }}
            secondaryAction={{ label: 'Choose from library', disabled: isBusy, onPress: () => addPhotos('library') }}
          />
        ) : (
          <ListSkeleton />
        )}
      </Screen>
    );
  }

  return (
    <>
      {renderStep()}
      <EngineHost engine={engine} label="Text recognition" isHidden />
      {mediaPickerElement}
    </>
  );
}
