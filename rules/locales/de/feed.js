export default {
  searchHint: 'z. B. „evo 9m“',
  browse: 'Stöbern',
  people: 'Leute',
  all: 'Alle',
  allCategories: 'Alle Kategorien',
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
  demo: 'Nur Demodaten',
  notRefreshed:
    'Das Aktualisieren hat nicht geklappt. Du siehst den letzten Stand.',
  welcome: {
    title: 'Wo gehst du aufs Wasser?',
    text: 'Finde gebrauchtes Material an deinem Homespot oder am nächsten Reiseziel.',
    search: 'Ort suchen',
  },
  noMatch: {
    title: 'Nichts passt zu deiner Suche',
    within: 'Kein Treffer im Umkreis von {{radius}} um {{place}}.',
    anywhere:
      'Weltweit kein Treffer. Mit einem Gesuch erfährst du, wenn etwas auftaucht.',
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
