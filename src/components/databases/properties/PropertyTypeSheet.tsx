import type { ReactElement } from 'react';
import type { PropertyType } from '../../../domain/databases/databaseTypes';
import { propertyTypeLabels, propertyTypes } from '../../../domain/databases/properties';
import { MenuSheet } from '../../common';
import { propertyTypeIcons } from '../databaseIcons';

interface PropertyTypeSheetProps {
  currentType: PropertyType;
  /** Called only for a different type. */
  onChange(type: PropertyType): void;
  onClose(): void;
}

export function PropertyTypeSheet({ currentType, onChange, onClose }: PropertyTypeSheetProps): ReactElement {
  const items = propertyTypes.map(type => ({
    title: propertyTypeLabels[type],
    icon: propertyTypeIcons[type],
    isChecked: type === currentType,
    onPress: () => type !== currentType && onChange(type),
  }));
  return <MenuSheet title="Property type" items={items} onClose={onClose} />;
}
