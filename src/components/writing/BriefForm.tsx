import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { briefFieldsSchema, type BriefFields } from '../../domain/writing/briefFields';
import { useFormRecovery } from '../../hooks/core/useFormRecovery';
import { useServerForm } from '../../hooks/core/useServerForm';
import { useRole } from '../../hooks/roles/useRoles';
import { Button, DiscardGuard, FormError, FormTextField, ListGroup, ListRow, Screen } from '../common';
import { RolePickerSheet } from '../roles/RolePickerSheet';
import { ModeField } from './ModeField';
import { SourcesField } from './SourcesField';

interface BriefFormProps {
  title: string;
  submitLabel: string;
  recoveryKey: string;
  initialFields: BriefFields;
  onSubmit(fields: BriefFields): Promise<void>;
}

export function BriefForm({ title, submitLabel, recoveryKey, initialFields, onSubmit }: BriefFormProps): ReactElement {
  const form = useServerForm({ schema: briefFieldsSchema, defaultValues: initialFields, onSubmit });
  const { control } = form;
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  const { value: roleId, onChange: setRoleId } = useController({ control, name: 'roleId' }).field;
  const role = useRole(roleId);
  const [isPickingRole, setIsPickingRole] = useState(false);
  useFormRecovery(recoveryKey, form);

  return (
    <Screen
      title={title}
      footer={
        <>
          <FormError message={form.formErrorMessage} />
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <FormTextField control={control} name="title" label="Title" placeholder="A working title" />
      <FormTextField
        multiline
        control={control}
        name="brief"
        label="Topic"
        placeholder="What is it about, and what should readers take from it?"
      />
      <FormTextField control={control} name="audience" label="Audience" placeholder="Optional, such as beginners" />
      <FormTextField control={control} name="tone" label="Tone" placeholder="Optional, such as plain and warm" />
      <FormTextField control={control} name="wordCountText" label="Length in words" inputMode="numeric" />
      <ModeField mode={mode} onChange={setMode} />
      <ListGroup>
        <ListRow icon="drama-masks" title="Role" value={role?.name ?? 'None'} onPress={() => setIsPickingRole(true)} />
      </ListGroup>
      <SourcesField control={control} />
      {isPickingRole && (
        <RolePickerSheet roleId={roleId} onSelect={setRoleId} onClose={() => setIsPickingRole(false)} />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
