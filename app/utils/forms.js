import { fieldProblems } from '../../rules/problems';
import { i18n } from '../config/i18n';

/** Messages by field name, as react-hook-form's errors. */
export const asFormErrors = problems =>
  Object.fromEntries(
    Object.entries(problems).map(([name, message]) => [
      name,
      { type: 'rule', message },
    ]),
  );

/** A react-hook-form resolver that words a schema's problems as the server does. */
export const schemaResolver = schema => values => {
  const { data, error } = schema.safeParse(values);
  return error
    ? { values: {}, errors: asFormErrors(fieldProblems(error, i18n.t)) }
    : { values: data, errors: {} };
};

/** Puts a refusal under the form's fields, or in `errors.root` if it names none of them. */
export function showRefusal(form, error) {
  const values = form.getValues();
  const known = Object.entries(error.fields ?? {}).filter(
    ([name]) => name in values,
  );
  for (const [name, message] of known) {
    form.setError(name, { type: 'refusal', message });
  }
  if (known.length === 0) {
    form.setError('root', { type: 'refusal', message: error.message });
  }
}
