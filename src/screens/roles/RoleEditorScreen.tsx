import type { ReactElement } from 'react';
import { Button, DiscardGuard, FormError, FormTextField, IconButton, Screen } from '../../components/common';
import { useWorkspace } from '../../context/WorkspaceContext';
import { showUndoToast } from '../../hooks/core/toasts';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useServerForm } from '../../hooks/core/useServerForm';
import { goBack } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { deleteRole, restoreRole, roleFieldsSchema, saveRole } from '../../services/roles/roleCommands';

/** Creates a role, edits one of the user's, or copies a built-in one. */
export function RoleEditorScreen({ route }: RouteProps<'RoleEditor'>): ReactElement {
  const role = route.params?.role;
  const ownRoleId = role && !role.builtIn ? role.id : null;
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const form = useServerForm({
    schema: roleFieldsSchema,
    defaultValues: { name: role?.name ?? '', instructions: role?.instructions ?? '' },
    onSubmit: fields => saveRole(workspace, ownRoleId, fields).then(goBack),
  });

  async function removeRole(roleId: string): Promise<void> {
    form.reset();
    await deleteRole(workspace, roleId);
    goBack();
    showUndoToast('Role deleted', () => runOperation(() => restoreRole(workspace, roleId)));
  }

  return (
    <Screen
      title={role?.name ?? 'New role'}
      subtitle={role?.builtIn ? 'This role is built in. Adjust it and save a copy of your own.' : undefined}
      actions={
        ownRoleId && (
          <IconButton
            icon="trash-can-outline"
            label="Delete role"
            onPress={() => runOperation(() => removeRole(ownRoleId))}
          />
        )
      }
      footer={
        <Button
          label={role?.builtIn ? 'Save a copy' : 'Save role'}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <FormTextField control={form.control} name="name" label="Name" placeholder="Grant reviewer" />
      <FormTextField
        multiline
        control={form.control}
        name="instructions"
        label="Instructions"
        placeholder="Judge ideas as a sceptical funding panel would."
        hint="Describe the tone, the format and what to look out for."
      />
      <FormError message={form.formErrorMessage} />
      <DiscardGuard hasChanges={form.formState.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
