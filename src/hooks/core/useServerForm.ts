import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';
import { ApiError } from '../../api/apiErrors';
import { usePlatform } from '../../context/ServicesContext';
import { getUserMessage, logUnexpectedError } from '../../domain/errors';

interface ServerFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit(values: Values): Promise<void>;
}

export interface ServerForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  formErrorMessage: string | undefined;
}

/** A form whose submission can fail. An error that names one of its fields appears beside that field. */
export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ServerFormOptions<Values>): ServerForm<Values> {
  const platform = usePlatform();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  const submitValues = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      logUnexpectedError(platform, 'Form submission failed', error);
      const field =
        error instanceof ApiError && error.field && error.field in values ? (error.field as Path<Values>) : 'root';
      form.setError(field, { message: getUserMessage(error) });
    }
  });

  return {
    ...form,
    isSubmitting,
    formErrorMessage: errors.root?.message,
    submit() {
      if (!isSubmitting) void submitValues();
    },
  };
}
