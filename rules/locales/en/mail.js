export default {
  code: {
    subject: 'Your Kite Gear sign-in code',
    body: 'Your sign-in code is {{code}}\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, ignore this e-mail.',
  },
  digest: {
    subject: 'Your Kite Gear news',
    matches: 'Gear that fits what you are looking for:',
    following: 'New from people you follow:',
    expired: 'These listings of yours have expired. Renew them in the app:',
    more: 'And {{more}} more in the app.',
  },
  unsubscribe: 'Stop these e-mails: {{url}}',
};
