export default {
  code: {
    subject: 'Your Kite Gear sign-in code',
    body: 'Your sign-in code is {{code}}\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, ignore this e-mail.',
  },
  unsubscribe: 'Stop these e-mails: {{url}}',
};
