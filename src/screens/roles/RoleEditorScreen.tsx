import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, DiscardGuard, FormError, FormTextField, IconButton, Screen } from '../../components/common';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useFormRecovery } from '../../hooks/core/useFormRecovery';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { useServerForm } from '../../hooks/core/useServerForm';
import { goBack } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { deleteRole, roleFieldsSchema, saveRole } from '../../services/roles/roleCommands';

/** Creates a role, edits one of the user's, or copies a built-in one. */
export function RoleEditorScreen({ route }: RouteProps<'RoleEditor'>): ReactElement {
  const role = route.params?.role;
  const ownRoleId = role && !role.builtIn ? role.id : null;
  const workspace = useWorkspace();
  const runUndoable = useRunUndoable();
  const form = useServerForm({
    schema: roleFieldsSchema,
    defaultValues: { name: role?.name ?? '', instructions: role?.instructions ?? '' },
    onSubmit: fields => saveRole(workspace, ownRoleId, fields).then(goBack),
  });
  useFormRecovery(`role:${role?.id ?? 'new'}`, form);

  function removeRole(roleId: string): void {
    form.reset();
    runUndoable('Role deleted', async () => {
      const undoDeletion = await deleteRole(workspace, roleId);
      goBack();
      return undoDeletion;
    });
  }

  return (
    <Screen
      title={role?.name ?? 'New role'}
      subtitle={role?.builtIn ? 'This role is built in. Adjust it and save a copy of your own.' : undefined}
      actions={
        ownRoleId && <IconButton icon="trash-can-outline" label="Delete role" onPress={() => removeRole(ownRoleId)} />
      }
      footer={
        <>
          <FormError message={form.formErrorMessage} />
          <Button
            label={role?.builtIn ? 'Save a copy' : 'Save role'}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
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
        style={styles.instructions}
      />
      <DiscardGuard hasChanges={form.formState.isDirty && !form.isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  instructions: { minHeight: 200 },
});
