import { ServerUnreachableError } from '../../api/apiErrors';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { getUserMessage } from '../../domain/errors';
import { MediaNotUploadedError, MediaRemovedError } from '../../services/media/getMediaFile';

export function describeDownloadError(error: unknown): { icon: IconName; tone: Tone; title: string; message: string } {
  const message = getUserMessage(error);
  if (error instanceof MediaNotUploadedError)
    return { icon: 'cloud-clock-outline', tone: 'amber', title: 'Not here yet', message };
  if (error instanceof MediaRemovedError)
    return { icon: 'file-remove-outline', tone: 'neutral', title: 'Nothing to show', message };
  if (error instanceof ServerUnreachableError) {
    return {
      icon: 'cloud-off-outline',
      tone: 'amber',
      title: 'Not on this device yet',
      message: 'This file will download when you’re back online.',
    };
  }
  return { icon: 'alert-circle-outline', tone: 'rose', title: 'This didn’t load', message };
}
