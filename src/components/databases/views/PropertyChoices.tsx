import type { ReactElement, ReactNode } from 'react';
import type { PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { Icon, ListGroup, ListRow, type ListRowProps } from '../../common';
import { PLAIN_ICON_INSET } from '../AddItemRow';
import { propertyTypeIcons } from '../databaseIcons';

interface PropertyChoicesProps {
  properties: readonly PropertyDefinition[];
  getRowProps(property: PropertyDefinition, index: number): Partial<ListRowProps>;
  /** Further rows. */
  children?: ReactNode;
}

/** A card with a row for each property, showing its name and the icon of its type. */
export function PropertyChoices({ properties, getRowProps, children }: PropertyChoicesProps): ReactElement {
  return (
    <ListGroup dividerInset={PLAIN_ICON_INSET}>
      {properties.map((property, index) => (
        <ListRow
          key={property.id}
          title={property.name}
          leading={<Icon name={propertyTypeIcons[property.type]} />}
          {...getRowProps(property, index)}
        />
      ))}
      {children}
    </ListGroup>
  );
}
