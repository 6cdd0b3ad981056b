import { STATUS_CODES } from 'node:http';
import { ZodError } from 'zod';
import { DEFAULT_LANGUAGE } from '../../rules/locales/index.js';
import { fieldProblems } from '../../rules/problems.js';
import { isOutage } from '../db/outage.js';
import { isoTime } from '../db/values.js';
import { invalid, Refusal, STATUS_OF_CODE } from '../refusal.js';
import { languageOf, translatorFor } from '../translate.js';

const LINGER_TIME = 2000;

const CODE_OF_STATUS = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  414: 'too_large',
};

function asRefusal(error) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validationContext === 'params') {
    return new Refusal('not_found');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODE_OF_STATUS[error.statusCode];
    return code
      ? new Refusal(code)
      : new Refusal('validation', { field: 'body', text: 'refusal.malformed' });
  }
  return isOutage(error) ? new Refusal('unavailable', { cause: error }) : null;
}

/** Any error as the `{code, message, fields?, retryAt?}` that a client gets. Faults are logged. */
export function describeError(error, t, log) {
  if (error instanceof ZodError && error.validationContext !== 'params') {
    const fields = fieldProblems(error, t);
    return { code: 'validation', message: t('refusal.validation'), fields };
  }
  const refusal = asRefusal(error);
  if (!refusal) {
    log.error({ err: error }, 'a request failed');
    return { code: 'internal', message: t('refusal.internal') };
  }
  if (refusal.cause) {
    log.warn(
      { err: refusal.cause },
      'something the server needs is unavailable',
    );
  }
  const message = t(refusal.text, refusal.values);
  return {
    code: refusal.code,
    message,
    fields: refusal.field && { [refusal.field]: message },
    retryAt: refusal.retryAt && isoTime(refusal.retryAt),
  };
}

export function answerError(error, request, reply) {
  const answer = describeError(
    error,
    translatorFor(languageOf(request)),
    request.log,
  );
  return reply
    .code(STATUS_OF_CODE[answer.code] ?? 500)
    .type('application/json')
    .send(answer);
}

/** Answers what Node could not read as an HTTP request, which no route ever sees. */
export function answerUnreadable(error, socket) {
  if (!socket.writable) {
    return;
  }
  const refusal =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new Refusal('too_large')
      : invalid('request', 'refusal.unreadable');
  const status = STATUS_OF_CODE[refusal.code];
  const body = JSON.stringify(
    describeError(refusal, translatorFor(DEFAULT_LANGUAGE)),
  );
  socket.end(
    [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'connection: close',
      'content-type: application/json',
      `content-length: ${Buffer.byteLength(body)}`,
      '',
      body,
    ].join('\r\n'),
  );
  // Closing at once, with the rest of the request unread, could lose the answer.
  setTimeout(() => socket.destroy(), LINGER_TIME).unref();
}
