import type { IconName } from '../../constants/icons';
import type { PropertyType, ViewKind } from '../../domain/databases/databaseTypes';

export const propertyTypeIcons: Record<PropertyType, IconName> = {
  text: 'text',
  number: 'pound',
  select: 'chevron-down-circle-outline',
  multiSelect: 'format-list-bulleted',
  date: 'calendar-blank-outline',
  checkbox: 'checkbox-marked-outline',
  url: 'link-variant',
};

export const viewKindIcons: Record<ViewKind, IconName> = {
  table: 'table',
  board: 'view-column-outline',
  calendar: 'calendar-blank-outline',
};
