export default {
  searchHint: 'Zum Beispiel „evo 9m“',
  browse: 'Stöbern',
  people: 'Leute',
  all: 'Alle',
  categories: 'Kategorien',
  type: 'Art der Anzeige',
  near: '{{number}} bei {{place}}',
  nearYou: '{{number}} in der Nähe',
  worldwide: '{{number}} weltweit',
  newest: 'Neueste Anzeigen',
  listings_one: '{{count}} Anzeige',
  listings_other: '{{count}} Anzeigen',
  bySizeAndBrand: '{{category}} nach Größe und Marke',
  byTypeAndBrand: '{{category}} nach Art und Marke',
  demo: 'Demodaten: Anzeigen und Personen sind erfunden.',
  notRefreshed:
    'Das Aktualisieren hat nicht geklappt. Du siehst den letzten Stand.',
  welcome: {
    title: 'Wo gehst du aufs Wasser?',
    text: 'Finde gebrauchtes Material an deinem Homespot oder am nächsten Reiseziel.',
    search: 'Ort suchen',
  },
  empty: {
    title: 'Hier gibt es noch nichts',
    within: 'Nichts im Umkreis von {{radius}} um {{place}}.',
    anywhere:
      'Mach den Anfang: Sag, was du suchst, oder biete dein Material an.',
    widen: 'Auf {{radius}} erweitern · {{listings}}',
    nearest: 'Die nächsten Orte mit Material',
    post: 'Anzeige aufgeben',
    postWanted: 'Gesuch aufgeben',
  },
};
