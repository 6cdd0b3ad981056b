import { fieldProblems } from '../../rules/problems';
import { i18n } from '../config/i18n';

/** A react-hook-form resolver that words a schema's problems as the server does. */
export const schemaResolver =
  (schema, toInput = values => values) =>
  values => {
    const result = schema.safeParse(toInput(values));
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const problems = Object.entries(fieldProblems(result.error, i18n.t));
    return {
      values: {},
      errors: Object.fromEntries(
        problems.map(([name, message]) => [name, { type: 'rule', message }]),
      ),
    };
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
