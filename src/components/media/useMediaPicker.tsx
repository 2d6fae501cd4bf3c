import { useState, type ReactElement } from 'react';
import { MAX_MEDIA_BYTES } from '../../constants/limits';
import { formatByteCount } from '../../domain/media/fileSizes';
import type { MediaKind } from '../../domain/media/mediaTypes';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import type { CaptureKind, PickedFile } from '../../platform/files';
import { pickMedia, type PickRequest } from '../../services/media/pickMedia';
import { MenuSheet } from '../common';
import { CameraDeniedSheet } from './CameraDeniedSheet';
import { mediaPresentations } from './mediaPresentations';

/** Receives at least one file. A rejection is shown in a toast. */
type PickHandler = (files: PickedFile[]) => unknown;

interface MediaPicker {
  /** Asks for the source when `kind` has several. */
  openMediaPicker(kind: MediaKind, onPick: PickHandler): void;
  openSource(request: PickRequest, onPick: PickHandler): void;
  /** True while a system picker is open, and while it copies the chosen files. */
  isPicking: boolean;
  /** The picker's sheets, for the caller to render. */
  mediaPickerElement: ReactElement | null;
}

export function useMediaPicker(): MediaPicker {
  const runOperation = useRunOperation();
  const [mediaPickerElement, setSheet] = useState<ReactElement | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const closeSheet = (): void => setSheet(null);

  function openSource(request: PickRequest, onPick: PickHandler): void {
    setIsPicking(true);
    runOperation(async workspace => {
      const result = await pickMedia(workspace, request).finally(() => setIsPicking(false));
      if (result !== 'cameraDenied') {
        if (result.length > 0) await onPick(result);
      } else if (request.source === 'camera') {
        const chooseFromLibrary = (): void => openSource({ ...request, source: 'library' }, onPick);
        setSheet(<CameraDeniedSheet onChooseFromLibrary={chooseFromLibrary} onClose={closeSheet} />);
      }
    });
  }

  function openSourceMenu(kind: CaptureKind, onPick: PickHandler): void {
    setSheet(
      <MenuSheet
        title={mediaPresentations[kind].addLabel}
        footnote={`Files can be up to ${formatByteCount(MAX_MEDIA_BYTES)}.`}
        items={[
          {
            title: 'Choose from library',
            icon: 'image-multiple-outline',
            onPress: () => openSource({ source: 'library', kind }, onPick),
          },
          {
            title: kind === 'image' ? 'Take a photo' : 'Record a video',
            icon: 'camera-outline',
            onPress: () => openSource({ source: 'camera', kind }, onPick),
          },
          {
            title: 'Browse files',
            icon: 'folder-outline',
            onPress: () => openSource({ source: 'files', kind }, onPick),
          },
        ]}
        onClose={closeSheet}
      />,
    );
  }

  function openMediaPicker(kind: MediaKind, onPick: PickHandler): void {
    if (kind === 'image' || kind === 'video') openSourceMenu(kind, onPick);
    else openSource({ source: 'files', kind }, onPick);
  }

  return { openMediaPicker, openSource, isPicking, mediaPickerElement };
}
