export default {
  code: {
    subject: 'Dein Anmeldecode für Kite Gear',
    body: 'Dein Anmeldecode lautet {{code}}\n\nEr gilt einmal, {{minutes}} Minuten lang. Falls du ihn nicht angefordert hast, ignoriere diese E-Mail.',
  },
  unsubscribe: 'Diese E-Mails abbestellen: {{url}}',
};
