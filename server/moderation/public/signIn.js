import { call, signIn } from './api.js';
import { el, field, form, t } from './dom.js';

const codeForm = (email, onSignedIn) =>
  form(
    'card',
    async ({ code }) => {
      await signIn(email, code);
      await onSignedIn();
    },
    el('p', { className: 'muted' }, email),
    field(t('auth.code.label'), {
      name: 'code',
      inputMode: 'numeric',
      autocomplete: 'one-time-code',
      required: true,
    }),
    el('button', {}, t('auth.code.confirm')),
    el(
      'a',
      { href: '/moderation/', className: 'button secondary' },
      t('auth.code.changeEmail'),
    ),
  );

export function signInForm(notice, onSignedIn) {
  const emailForm = form(
    'card',
    async ({ email }) => {
      await call('/auth/code/request', { email });
      const next = codeForm(email, onSignedIn);
      emailForm.replaceWith(next);
      next.elements.code.focus();
    },
    notice && el('p', { role: 'alert' }, notice),
    field(t('auth.email.label'), {
      name: 'email',
      type: 'email',
      autocomplete: 'email',
      required: true,
    }),
    el('button', {}, t('auth.email.send')),
  );
  return emailForm;
}
