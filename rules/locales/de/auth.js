export default {
  signIn: 'Anmelden',
  expired:
    'Deine Anmeldung ist abgelaufen. Melde dich erneut an, um weiterzumachen.',
  email: {
    title: 'Kaufe und verkaufe an deinem Spot',
    text: 'Melde dich an, um Material zu inserieren, Nachrichten zu schreiben und Schulen zu folgen. Neu hier? Dein Konto entsteht im selben Schritt.',
    label: 'E-Mail',
    hint: 'Du bekommst einen Code und brauchst kein Passwort. Niemand sieht deine Adresse.',
    send: 'Code senden',
  },
  code: {
    title: 'Schau in dein Postfach',
    text: 'Gib die sechs Ziffern ein, die wir an {{email}} geschickt haben.',
    label: 'Sechsstelliger Code',
    localHint:
      'Dieser Server läuft im lokalen Modus, deshalb gilt der Code 000000.',
    confirm: 'Code bestätigen',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{time}}',
    changeEmail: 'Andere E-Mail verwenden',
  },
  firstRun: {
    title: 'Willkommen',
    text: 'Sag den anderen, mit wem sie es zu tun haben. Du kannst später alles ändern.',
    done: 'Weiter',
    signOut: 'Nicht du? Abmelden',
  },
  kind: 'Art des Kontos',
  nameHint: 'Steht bei deinen Anzeigen und Nachrichten.',
  rider: {
    name: 'Anzeigename',
    spot: 'Homespot',
    choose: 'Wähle deinen Homespot',
    spotHint:
      'Freiwillig. Er ist bei deinen Anzeigen vorbelegt. Die genaue Position sieht niemand.',
  },
  business: {
    name: 'Name des Betriebs',
    spot: 'Standort',
    choose: 'Wähle deinen Standort',
    spotHint:
      'Hier findet man dich. Der Standort ist öffentlich und erscheint auf der Karte.',
    spotMissing: 'Schulen und Shops brauchen einen Standort.',
  },
  publicBase: {
    title: 'Standort für alle zeigen?',
    text: 'Schulen und Shops werden mit ihrem Standort geführt. Alle sehen deine Position in {{place}} auf der Karte.',
    confirm: 'Öffentlich machen',
  },
};
