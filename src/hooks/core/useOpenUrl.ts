import { UserFacingError } from '../../domain/errors';
import { isOpenableUrl } from '../../domain/text/isOpenableUrl';
import { useRunOperation } from './useRunOperation';

/** Returns a function that opens a link from a note, or explains why it does not open. */
export function useOpenUrl(): (url: string) => void {
  const runOperation = useRunOperation();
  return url =>
    runOperation(async ({ platform }) => {
      if (!isOpenableUrl(url)) throw new UserFacingError('Sheaf opens only web, email and Sheaf links.');
      await platform.openUrl(url).catch(() => {
        throw new UserFacingError('No app on this device can open that link.');
      });
    });
}
