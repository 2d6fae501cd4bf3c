import { ConvertDatabaseScreen } from '../../screens/databases/ConvertDatabaseScreen';
import { DatabasePropertiesScreen } from '../../screens/databases/DatabasePropertiesScreen';
import { DatabasePropertyScreen } from '../../screens/databases/DatabasePropertyScreen';
import type { ScreenLoaders } from '../routeTypes';

export type DatabasesRoutes = {
  ConvertDatabase: { pageId: string };
  DatabaseProperties: { databaseId: string };
  DatabaseProperty: { databaseId: string; propertyId: string };
};

export const databasesScreens: ScreenLoaders<DatabasesRoutes> = {
  ConvertDatabase: () => ConvertDatabaseScreen,
  DatabaseProperties: () => DatabasePropertiesScreen,
  DatabaseProperty: () => DatabasePropertyScreen,
};
