export default {
  title: 'Nachrichten',
  message: 'Nachricht',
  general: 'Allgemeine Frage',
  deletedUser: 'Gelöschtes Konto',
  photo: 'Foto',
  signIn: {
    title: 'Schreib mit Ridern, Schulen und Shops',
    text: 'Melde dich an, um nach Material zu fragen und Anfragen zu beantworten.',
  },
  inbox: {
    emptyTitle: 'Noch keine Nachrichten',
    emptyText:
      'Etwas Passendes gefunden? Tippe in der Anzeige auf „Nachricht“.',
    findGear: 'Material finden',
    nothingYet: 'Noch keine Nachrichten',
    own: 'Du: {{text}}',
    unread_one: '{{count}} ungelesene Nachricht',
    unread_other: '{{count}} ungelesene Nachrichten',
  },
  subject: {
    title: 'Worum geht es?',
    generalHint: 'Ohne Bezug zu einer Anzeige',
    more: 'Mehr anzeigen',
  },
  thread: {
    more: 'Mehr',
    openListing: 'Öffnet die Anzeige',
    profile: 'Profil ansehen',
    reportLatest: 'Letzte Nachricht melden',
    reportHint: 'Halte eine Nachricht gedrückt, um genau diese zu melden.',
    report: 'Nachricht melden',
    today: 'Heute',
    yesterday: 'Gestern',
    startTitle: 'Sag Hallo zu {{name}}',
    startText: 'Sieh dir das Material möglichst an, bevor du bezahlst.',
    earlier: 'Ältere Nachrichten laden',
    offline: 'Nachrichten werden gesendet, sobald du wieder online bist.',
    photoRemoved: 'Dieses Foto wurde entfernt.',
    openPhoto: 'Foto öffnen',
  },
  opener: {
    sell: 'Noch zu haben?',
    wanted: 'Suchst du noch?',
  },
  compose: {
    label: 'Nachricht schreiben',
    send: 'Senden',
    addPhoto: 'Foto senden',
    camera: 'Foto aufnehmen',
    library: 'Aus der Mediathek wählen',
    previewTitle: 'Dieses Foto senden?',
    sendPhoto: 'Foto abschicken',
    notSaved:
      'Die Nachricht konnte auf diesem Gerät nicht gespeichert werden. Versuch es noch einmal.',
  },
  photoProblem: {
    denied:
      'Erlaube Kite Gear den Zugriff auf Kamera und Fotos, um ein Foto zu senden.',
    unavailable: 'Dieses Gerät hat keine nutzbare Kamera.',
    unreadable: 'Dieses Foto lässt sich nicht lesen. Wähle ein anderes.',
    too_large: 'Dieses Foto ist zu groß. Wähle ein anderes.',
    openSettings: 'Einstellungen öffnen',
  },
  delivery: {
    sending: 'Wird gesendet',
    sent: 'Gesendet',
    failed: 'Nicht gesendet. {{reason}}',
    discard: 'Verwerfen',
  },
  banner: {
    dismiss: 'Ausblenden',
    spoken: 'Neue Nachricht von {{name}}: {{text}}',
  },
  refusal: {
    yourself: 'Du kannst dir nicht selbst schreiben.',
    gone: 'Diese Person ist auf Kite Gear nicht mehr erreichbar.',
    manyMessages: 'Du schreibst sehr schnell. Warte einen Moment.',
    manyConversations:
      'Du hast in der letzten Stunde viele Unterhaltungen begonnen. Versuch es später wieder.',
  },
  problem: {
    subject: 'Sende entweder listingId oder userId.',
    empty: 'Schreib eine Nachricht oder füge ein Foto hinzu.',
    frame: 'Ein Frame muss JSON mit dem Event „message:send“ oder „ping“ sein.',
  },
  mail: {
    subject_one: 'Neue Nachricht von {{name}}',
    subject_other: '{{count}} neue Nachrichten von {{name}}',
    about: '{{name}} hat dir zu „{{title}}“ geschrieben.',
    general: '{{name}} hat dir auf Kite Gear geschrieben.',
    answer: 'Lesen und antworten: {{url}}',
  },
};
