/** A failure that screens tell apart by its `code`. */
export const deviceError = (code, cause) =>
  Object.assign(new Error(`The device answered "${code}".`), { code, cause });
