/** The part of a TanStack Form field that the form rows use. */
export type FormField<Value> = {
  state: { value: Value; meta: { errors: readonly ({ message: string } | undefined)[] } };
  handleChange: (value: Value) => void;
};

export function getFieldError<Value>(field: FormField<Value>): string | undefined {
  return field.state.meta.errors[0]?.message;
}

/** A field's `defaultMeta`. Submission marks every other field as touched, which renders it again. */
export const TOUCHED_META = { isTouched: true };
