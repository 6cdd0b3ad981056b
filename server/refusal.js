export const STATUS_OF_CODE = {
  validation: 400,
  unauthorized: 401,
  forbidden: 403,
  blocked: 403,
  not_found: 404,
  sold: 409,
  state: 409,
  too_large: 413,
  limit: 429,
  unavailable: 503,
};

/** An answer that a client can act on. `text` is a locale key, `retryAt` a time in ms. */
export class Refusal extends Error {
  constructor(
    code,
    { text = `refusal.${code}`, values, field, retryAt, cause } = {},
  ) {
    super(text, { cause });
    Object.assign(this, { code, text, values, field, retryAt });
  }
}

export const invalid = (field, text, values) =>
  new Refusal('validation', { field, text, values });

export function found(thing) {
  if (!thing) {
    throw new Refusal('not_found');
  }
  return thing;
}

/** A fault that the operator must mend; the command prints it without a stack. */
export class SetupError extends Error {}
