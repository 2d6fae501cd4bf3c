import { UserFacingError } from '../errors';
import type { PropertyDefinition, PropertyType } from './databaseTypes';

export const propertyTypeLabels: Record<PropertyType, string> = {
  text: 'Text',
  number: 'Number',
  select: 'Select',
  multiSelect: 'Multi-select',
  date: 'Date',
  checkbox: 'Checkbox',
  url: 'URL',
};

export const propertyTypes = Object.keys(propertyTypeLabels) as PropertyType[];

/** The row page's title, which filters, sorts and editors treat as a text property. */
export const TITLE_PROPERTY: PropertyDefinition = { id: 'title', name: 'Title', type: 'text', order: 0, options: [] };

export function findProperty(
  properties: readonly PropertyDefinition[],
  propertyId: string | null,
): PropertyDefinition | undefined {
  return propertyId === TITLE_PROPERTY.id ? TITLE_PROPERTY : properties.find(({ id }) => id === propertyId);
}

export function hasOptions(type: string | null): boolean {
  return type === 'select' || type === 'multiSelect';
}

/** Property and option names are equal when their keys are. */
export function getNameKey(name: string): string {
  return name.trim().toLowerCase();
}

/** Returns `baseName`, or `baseName` with the lowest number from 2 that no item has. */
export function getUniqueName(baseName: string, items: readonly { name: string }[]): string {
  const nameKeys = new Set(items.map(item => getNameKey(item.name)));
  let name = baseName;
  for (let suffix = 2; nameKeys.has(getNameKey(name)); suffix += 1) name = `${baseName} ${suffix}`;
  return name;
}

/** Throws when an item other than the one with `ownId` has `name`. */
export function assertNameAvailable(
  name: string,
  items: readonly { id: string; name: string }[],
  ownId?: string,
): void {
  const duplicate = items.find(item => item.id !== ownId && getNameKey(item.name) === getNameKey(name));
  if (duplicate) throw new UserFacingError(`“${duplicate.name}” already exists. Choose another name.`);
}
