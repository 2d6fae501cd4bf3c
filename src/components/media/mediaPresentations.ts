import type { IconName } from '../../constants/icons';
import type { MediaKind } from '../../domain/media/mediaTypes';

export const mediaPresentations: Record<MediaKind, { name: string; addLabel: string; icon: IconName }> = {
  image: { name: 'Image', addLabel: 'Add an image', icon: 'image-outline' },
  audio: { name: 'Audio', addLabel: 'Add audio', icon: 'waveform' },
  video: { name: 'Video', addLabel: 'Add a video', icon: 'video-outline' },
  pdf: { name: 'PDF', addLabel: 'Add a PDF', icon: 'file-pdf-box' },
};

export interface MediaViewProps {
  mediaId: string;
  pageId: string;
}
