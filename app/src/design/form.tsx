import { Problem } from '@feltbog/core/api/problem';
import { type Control, type FieldValues, type Path, type UseFormReturn, useController } from 'react-hook-form';
import { focusFault } from '../device/focus';
import { toastError } from '../language/errors.ts';
import { TextField, type TextFieldProps } from './TextField.tsx';

/** The `value`, `onChange` and `error` that the design system's controls take. Errors are codes. */
export function useBinding<Values extends FieldValues, Name extends Path<Values>, Context, Output>(
  control: Control<Values, Context, Output>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange as (value: typeof field.value) => void,
    error: fieldState.error?.message,
  };
}

export function FormText<Values extends FieldValues, Context, Output>({
  control,
  name,
  ...props
}: TextFieldProps & { control: Control<Values, Context, Output>; name: Path<Values> }) {
  const { value, onChange, error } = useBinding(control, name);
  return <TextField {...props} value={value} error={error} onChangeText={onChange as (text: string) => void} />;
}

/** Validates and sends a form. A refusal is shown beside the field it concerns, or else as a toast. */
export function submitter<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
) {
  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const atFields =
        error instanceof Problem ? error.errors.filter(({ field }) => field && field in form.getValues()) : [];
      for (const { field, code } of atFields) form.setError(field as Path<Values>, { message: code });
      if (atFields.length === 0) toastError(error);
      else focusFault();
    }
  }, focusFault);
  return () => void submit();
}
