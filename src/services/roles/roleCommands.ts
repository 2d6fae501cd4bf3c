import { z } from 'zod';
import { createRecord, deleteRecord, updateRecord } from '../../domain/records/recordChanges';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';

const MAX_NAME_LENGTH = 60;
/** Instructions go into every prompt, and must leave an on-device model room for the notes. */
const MAX_INSTRUCTIONS_LENGTH = 1500;

export const roleFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the role a name.')
    .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters.`),
  instructions: z
    .string()
    .trim()
    .min(1, 'Say how this role should answer.')
    .max(MAX_INSTRUCTIONS_LENGTH, `Use up to ${MAX_INSTRUCTIONS_LENGTH} characters.`),
});

export type RoleFields = z.infer<typeof roleFieldsSchema>;

/** Updates the role with `roleId`, or creates a role when it is null. */
export function saveRole({ store }: Workspace, roleId: string | null, fields: RoleFields): Promise<void> {
  return store.commitAction('role.save', [
    roleId ? updateRecord('role', roleId, fields) : createRecord('role', fields),
  ]);
}

export function deleteRole(workspace: Workspace, roleId: string): Promise<UndoOperation> {
  return commitUndoable(workspace, 'role.delete', [deleteRecord('role', roleId)]);
}
