import { UserFacingError } from '../../errors';
import type { DatabaseView } from '../../records/recordTypes';
import type { PropertyDefinition, PropertyType, ViewKind, ViewSort } from '../databaseTypes';

export const MAX_SORT_COUNT = 3;
export const SORT_LIMIT_MESSAGE = `A view can have up to ${MAX_SORT_COUNT} sorts.`;

export const viewKindLabels: Record<ViewKind, string> = { table: 'Table', board: 'Board', calendar: 'Calendar' };
export const viewKinds = Object.keys(viewKindLabels) as ViewKind[];

export const sortDirectionLabels: Record<PropertyType, Record<ViewSort['dir'], string>> = {
  text: { asc: 'A to Z', desc: 'Z to A' },
  url: { asc: 'A to Z', desc: 'Z to A' },
  number: { asc: 'Lowest first', desc: 'Highest first' },
  date: { asc: 'Earliest first', desc: 'Latest first' },
  select: { asc: 'Option order', desc: 'Reverse order' },
  multiSelect: { asc: 'Option order', desc: 'Reverse order' },
  checkbox: { asc: 'Unchecked first', desc: 'Checked first' },
};

export function assertSortCount(sorts: readonly ViewSort[]): void {
  if (sorts.length > MAX_SORT_COUNT) throw new UserFacingError(SORT_LIMIT_MESSAGE);
}

export function getViewName({ name, kind }: DatabaseView): string {
  return name.trim() || viewKindLabels[kind];
}

export function listVisibleProperties(
  view: DatabaseView,
  properties: readonly PropertyDefinition[],
): PropertyDefinition[] {
  return properties.filter(property => !view.hiddenPropertyIds.includes(property.id));
}

/** A board groups by a select, a calendar by a date, and a table by any property. */
export function listGroupableProperties(
  kind: ViewKind,
  properties: readonly PropertyDefinition[],
): readonly PropertyDefinition[] {
  if (kind === 'table') return properties;
  return properties.filter(property => property.type === (kind === 'board' ? 'select' : 'date'));
}

/** Returns the property that groups the view's rows. A board or calendar falls back to the first one that suits it. */
export function findGroupProperty(
  view: DatabaseView,
  properties: readonly PropertyDefinition[],
): PropertyDefinition | undefined {
  const candidates = listGroupableProperties(view.kind, properties);
  const propertyId = view.kind === 'calendar' ? view.datePropertyId : view.groupBy;
  return candidates.find(({ id }) => id === propertyId) ?? (view.kind === 'table' ? undefined : candidates[0]);
}
