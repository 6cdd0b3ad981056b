export default {
  validation: 'Einige Angaben stimmen noch nicht.',
  unauthorized: 'Bitte melde dich an.',
  forbidden: 'Das darfst du nicht.',
  not_found: 'Das gibt es nicht oder nicht mehr.',
  blocked: 'Du kannst diese Person nicht kontaktieren.',
  sold: 'Dieses Material ist nicht mehr zu haben.',
  state: 'Die Anzeige lässt sich jetzt nicht so ändern.',
  limit: 'Das war zu viel auf einmal. Versuche es etwas später erneut.',
  too_large: 'Das ist zu groß zum Senden.',
  unavailable:
    'Der Dienst ist gerade nicht erreichbar. Versuche es gleich noch einmal.',
  internal: 'Bei uns ist etwas schiefgegangen.',
  malformed: 'Die Anfrage ist nicht lesbar. Sende gültiges JSON.',
  unreadable: 'Die Anfrage ist kein gültiges HTTP oder kam zu langsam.',
  suspended: 'Dieses Konto ist gesperrt.',
  mailDown:
    'Die E-Mail konnte nicht gesendet werden. Versuche es gleich noch einmal.',
  photoStoreDown:
    'Fotos sind gerade nicht erreichbar. Versuche es gleich noch einmal.',
  codeTries: 'Zu viele falsche Codes. Fordere einen neuen an.',
  codeWait:
    'Gerade wurde ein Code gesendet. Warte kurz, bevor du einen neuen anforderst.',
  postsPerDay: 'Du kannst {{max}} Anzeigen in 24 Stunden aufgeben.',
  activeListings:
    'Du kannst {{max}} aktive Anzeigen haben. Pausiere zuerst eine oder markiere sie als verkauft.',
  photoBytes: 'Ein Foto darf höchstens {{megabytes}} MB groß sein.',
  photoSide: 'Ein Foto darf höchstens {{pixels}} Pixel hoch oder breit sein.',
  photoPixels:
    'Dieses Foto hat zu viele Pixel. Die Grenze liegt bei {{megapixels}} Megapixeln.',
};
