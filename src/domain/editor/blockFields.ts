import { isEqual } from 'es-toolkit';
import type { Block } from '../records/recordTypes';

/** These change together and share one `contentVersion`. */
export const CONTENT_FIELDS = ['type', 'content', 'mediaId', 'deletedAt'] as const;
export const EDITABLE_FIELDS = [...CONTENT_FIELDS, 'pageId', 'order', 'indentLevel', 'checked', 'dueDate'] as const;

export type EditableField = (typeof EDITABLE_FIELDS)[number];

export interface BlockChange {
  /** Undefined for a new block. */
  before: Block | undefined;
  after: Block;
}

/** Returns the fields that differ. When one content field does, all of them are included. */
export function listChangedFields({ before, after }: BlockChange): EditableField[] {
  const isChanged = (field: EditableField): boolean => !before || !isEqual(before[field], after[field]);
  const otherFields = EDITABLE_FIELDS.slice(CONTENT_FIELDS.length).filter(isChanged);
  return CONTENT_FIELDS.some(isChanged) ? [...CONTENT_FIELDS, ...otherFields] : otherFields;
}

/** True when the change can alter which rows are shown, their sequence or their list numbers. */
export function isStructuralChange({ before, after }: BlockChange): boolean {
  return (
    before?.order !== after.order ||
    before.type !== after.type ||
    before.indentLevel !== after.indentLevel ||
    (before.deletedAt === null) !== (after.deletedAt === null)
  );
}
