import { useState, type ReactElement } from 'react';
import { WHOLE_PHOTO_CORNERS, type CropCorners } from '../../domain/documents/cropCorners';
import { useScanImageUri } from '../../hooks/documents/useScanDraft';
import type { ScanPage } from '../../services/documents/ScanDraftStore';
import { AppText, Button, ButtonRow, IconButton, Screen } from '../common';
import { CropEditor } from './CropEditor';

interface ScanCropStepProps {
  page: ScanPage;
  pageNumber: number;
  isBusy: boolean;
  onConfirm(corners: CropCorners): void;
  onCancel(): void;
}

export function ScanCropStep({ page, pageNumber, isBusy, onConfirm, onCancel }: ScanCropStepProps): ReactElement {
  const uri = useScanImageUri(page.photoName);
  const [corners, setCorners] = useState(page.corners);

  const footer = (
    <>
      <AppText variant="caption" color="textSecondary" isCentered>
        Drag each corner to a corner of the page.
      </AppText>
      <ButtonRow>
        <Button variant="secondary" label="Whole photo" onPress={() => setCorners(WHOLE_PHOTO_CORNERS)} />
        <Button label="Crop" icon="check" isLoading={isBusy} onPress={() => onConfirm(corners)} />
      </ButtonRow>
    </>
  );
  return (
    <Screen
      title={`Crop page ${pageNumber}`}
      titleStyle="inline"
      isScrollable={false}
      hasGutter={false}
      leading={<IconButton icon="close" label={page.croppedName ? 'Cancel' : 'Discard photo'} onPress={onCancel} />}
      footer={footer}
    >
      {uri ? (
        <CropEditor uri={uri} aspectRatio={page.photoAspectRatio} corners={corners} onChange={setCorners} />
      ) : null}
    </Screen>
  );
}
