export default {
  code: {
    subject: 'Dein Anmeldecode für Kite Gear',
    body: 'Dein Anmeldecode lautet {{code}}\n\nEr gilt einmal, {{minutes}} Minuten lang. Falls du ihn nicht angefordert hast, ignoriere diese E-Mail.',
  },
  digest: {
    subject: 'Neues bei Kite Gear',
    matches: 'Material, das zu deinem Gesuch passt:',
    following: 'Neu von Leuten, denen du folgst:',
    expired:
      'Diese Anzeigen von dir sind abgelaufen. Verlängere sie in der App:',
    more: 'Und {{more}} weitere in der App.',
  },
  unsubscribe: 'Diese E-Mails abbestellen: {{url}}',
};
