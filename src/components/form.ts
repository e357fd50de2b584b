interface FormField<Value> {
  state: { value: Value; meta: { errors: readonly unknown[] } };
  handleChange(value: NoInfer<Value>): void;
}

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
}

/** Maps a TanStack Form field to the props of a form control. Validators return strings. */
export function bindField<Value>(field: FormField<Value>): FieldBinding<Value> {
  return {
    value: field.state.value,
    error: field.state.meta.errors.find((error) => typeof error === 'string'),
    onChange: (value) => field.handleChange(value),
  };
}

/** The messages of a form's invalid fields. */
export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

/** Adapts validateValues to TanStack Form's form-level validator. */
export function createFormValidator<Values>(
  validateValues: (values: Values) => FieldErrors<Values>,
): (form: { value: Values }) => { fields: FieldErrors<Values> } | undefined {
  return ({ value }) => {
    const fields = validateValues(value);
    return Object.values(fields).some(Boolean) ? { fields } : undefined;
  };
}
