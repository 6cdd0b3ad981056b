export default {
  title: 'Einstellungen',
  display: 'Darstellung',
  units: {
    label: 'Entfernungen',
    km: 'Kilometer',
    mi: 'Meilen',
  },
  currency: {
    label: 'Währung',
    hint: 'Preise in anderen Währungen werden ungefähr in diese umgerechnet.',
  },
  appearance: {
    label: 'Erscheinungsbild',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  mail: {
    title: 'E-Mails an mich',
    messages: 'Ungelesene Nachrichten',
    matches: 'Treffer für meine Gesuche',
    following: 'Neues von Leuten, denen ich folge',
    expired: 'Abgelaufene Anzeigen',
    footer: 'Außer zu Nachrichten bekommst du höchstens eine E-Mail am Tag.',
    noAddress:
      'Dein Konto hat keine E-Mail-Adresse, daher können wir dir nicht schreiben.',
  },
  privacy: 'Datenschutz',
  usage: {
    title: 'Nutzungsdaten teilen',
    text: 'Welche Seiten und Funktionen du nutzt, unter einer zufälligen Kennung. Nie, was du schreibst oder wo du bist. Bleibt {{days}} Tage auf unserem eigenen Server.',
    question: 'Hilfst du, Kite Gear zu verbessern?',
    agree: 'Erlauben',
    refuse: 'Nein danke',
    blockedTitle: 'Tracking ist für Kite Gear aus',
    blockedText:
      'Erlaube es in den Einstellungen deines Handys, um Nutzungsdaten zu teilen.',
    openSettings: 'Einstellungen öffnen',
  },
  terms: {
    note: 'Wenn du fortfährst, akzeptierst du, was auf diesen Seiten steht:',
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutzerklärung',
  },
  about: {
    title: 'Über Kite Gear',
    places: 'Orte und Regionen: GeoNames',
    placesLicence: 'Bearbeitet, unter CC BY 4.0',
    outlines: 'Küsten und Grenzen: Natural Earth',
    outlinesLicence: 'Gemeinfrei',
  },
  account: 'Konto',
  signedInAs: 'Angemeldet als {{email}}',
  signOut: {
    action: 'Abmelden',
    title: 'Auf diesem Gerät abmelden?',
  },
  deleteAccount: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    text: 'Dein Profil, deine Anzeigen, Fotos, Gemerktes und wem du folgst, werden endgültig gelöscht. Deine Nachrichten bleiben bei den Empfängern, ohne deinen Namen.',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto ist gelöscht.',
  },
  social: {
    or: 'oder',
    apple: 'Mit Apple fortfahren',
    google: 'Weiter mit Google',
    failed:
      'Die Anmeldung hat nicht geklappt. Versuch es noch einmal oder nimm deine E-Mail.',
    refused: 'Diese Anmeldung ließ sich nicht prüfen. Versuch es noch einmal.',
    notOffered: 'Diese Art der Anmeldung ist hier nicht eingerichtet.',
  },
  share: {
    copied: 'Link kopiert',
    failed: 'Der Link ließ sich nicht teilen.',
    openApp: 'In der App öffnen',
    openBrowser: 'Im Browser öffnen',
    goneTitle: 'Das gibt es hier nicht mehr',
    goneText: 'Vielleicht wurde es pausiert oder entfernt.',
    browse: 'Anderes Material ansehen',
  },
  unsubscribe: {
    title: 'Diese E-Mails abbestellen?',
    text: 'Dazu schreiben wir dir dann nicht mehr:',
    confirm: 'Abbestellen',
    doneTitle: 'Abbestellt',
    doneText: 'In den Einstellungen der App kannst du sie wieder einschalten:',
    brokenTitle: 'Dieser Link funktioniert nicht',
    brokenText:
      'Öffne den ganzen Link aus der E-Mail oder schalte E-Mails in den Einstellungen der App aus.',
  },
};
