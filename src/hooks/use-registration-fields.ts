import type { Reading, RegistrationForm } from '@domain';
import { useEffect } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

type FieldName = keyof RegistrationForm;

/** Sets several fields as one change. */
export function useFillFields(): (values: Partial<RegistrationForm>) => void {
  const { setValue } = useFormContext<RegistrationForm>();
  return (values) => {
    for (const name of Object.keys(values) as FieldName[]) setValue(name, values[name] as RegistrationForm[FieldName]);
  };
}

interface FieldCheck<Reason> {
  /** Set from leaving the field, or saving, until the text is right. */
  reason: Reason | undefined;
  onBlur: () => void;
}

/** Decides when a field's refusal is shown, so that a half-typed value is never called wrong. */
export function useFieldCheck<Reason extends string>(
  name: FieldName,
  reading: Reading<unknown, Reason>,
): FieldCheck<Reason> {
  const { clearErrors, setError } = useFormContext<RegistrationForm>();
  const shown = useFormState<RegistrationForm>({ name, exact: true }).errors[name] !== undefined;

  useEffect(() => {
    if (shown && reading.ok) clearErrors(name);
  }, [shown, reading.ok, clearErrors, name]);

  return {
    reason: shown && !reading.ok ? reading.reason : undefined,
    onBlur: () => {
      if (!reading.ok) setError(name, { message: reading.reason });
    },
  };
}
