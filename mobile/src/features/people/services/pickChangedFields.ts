/** Sending only these fields keeps what someone else changed while the form was open. */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([field, value]) => value !== initialValues[field as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
