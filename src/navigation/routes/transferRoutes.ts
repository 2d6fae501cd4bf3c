import type { ImportFormat } from '../../domain/transfer/importTypes';
import { ImportExportScreen } from '../../screens/transfer/ImportExportScreen';
import { TransferScreen } from '../../screens/transfer/TransferScreen';
import type { OutputFormat } from '../../services/transfer/export/exportFiles';
import type { ScreenLoaders } from '../routeTypes';

export type TransferRoutes = {
  /** `exportFormat` opens the Export tab, with `pageId` as the page to export. */
  ImportExport: { format?: ImportFormat; exportFormat?: OutputFormat; pageId?: string } | undefined;
  /** Shows the current step of the workspace's `TransferSession`. */
  Transfer: undefined;
};

export const transferScreens: ScreenLoaders<TransferRoutes> = {
  ImportExport: () => ImportExportScreen,
  Transfer: () => TransferScreen,
};
