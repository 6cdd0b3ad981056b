import { call, signIn } from './api.js';
import { el, field, form, t } from './dom.js';

const codeForm = (email, notice, onSignedIn) =>
  form(
    'card',
    async ({ code }) => {
      await signIn(email, code);
      await onSignedIn();
    },
    el('p', {}, t('report.console.codeSent', { email })),
    notice && el('p', { className: 'muted' }, notice),
    field(t('auth.code.label'), {
      name: 'code',
      inputMode: 'numeric',
      autocomplete: 'one-time-code',
      oninput: ({ target }) =>
        /^\d{6}$/.test(target.value) && target.form.requestSubmit(),
      required: true,
    }),
    el('button', {}, t('auth.code.confirm')),
    el(
      'a',
      { href: '/moderation/', className: 'button secondary' },
      t('auth.code.changeEmail'),
    ),
  );

/** Gives the reason if no new code was sent, since the last one may still be good. */
async function requestCode(email) {
  try {
    await call('/auth/code/request', { email });
    return null;
  } catch (error) {
    if (error.code !== 'limit') {
      throw error;
    }
    return error.message;
  }
}

export function signInForm(notice, onSignedIn) {
  const emailForm = form(
    'card',
    async ({ email }) => {
      const next = codeForm(email, await requestCode(email), onSignedIn);
      emailForm.replaceWith(next);
      next.elements.code.focus();
    },
    notice && el('p', { role: 'alert' }, notice),
    field(t('auth.email.label'), {
      name: 'email',
      type: 'email',
      autocomplete: 'email',
      autofocus: true,
      required: true,
    }),
    el('button', {}, t('auth.email.send')),
  );
  return emailForm;
}
