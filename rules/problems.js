const MEASURED_BY = { string: 'Text', array: 'List' };

function describe(issue, t) {
  // A schema's own message is a text key such as "problem.email".
  if (/^\w+(\.\w+)+$/.test(issue.message)) {
    return t(issue.message, issue.params);
  }
  const kind = MEASURED_BY[issue.origin] ?? 'Number';
  switch (issue.code) {
    case 'too_small':
      return kind === 'Text' && issue.minimum === 1
        ? t('problem.required')
        : t(`problem.small${kind}`, { min: issue.minimum });
    case 'too_big':
      return t(`problem.big${kind}`, { max: issue.maximum });
    case 'invalid_value':
      return t('problem.choose');
    case 'invalid_type':
      return /received (undefined|null)$/.test(issue.message)
        ? t('problem.required')
        : t('problem.wrongType', { expected: issue.expected });
    default:
      return t('problem.invalid');
  }
}

/** The first problem of each field in a zod error, in the user's language. */
export function fieldProblems(error, t) {
  const problems = {};
  for (const issue of error.issues) {
    problems[issue.path[0] ?? 'body'] ??= describe(issue, t);
  }
  return problems;
}
