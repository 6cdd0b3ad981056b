export default {
  title: 'Treffer',
  fitting: 'Passendes Material',
  willTell:
    'Noch passt nichts. Wir sagen dir Bescheid, sobald etwas auftaucht.',
  wantedBy_one: '{{count}} Person in der Nähe sucht das',
  wantedBy_other: '{{count}} Leute in der Nähe suchen das',
  wantedByMany: '{{number}}+ Leute in der Nähe suchen das',
  messageTo: 'Nachricht an {{name}}',
  fresh_one: '{{count}} neuer Treffer',
  fresh_other: '{{count}} neue Treffer',
  about: 'Material, das zu deinen Gesuchen passt',
  fits: 'Passt zu „{{title}}“',
  fitsNew: 'Neu · Passt zu „{{title}}“',
  empty: {
    title: 'Noch keine Treffer',
    text: 'Gib ein Gesuch auf. Neues Material in der Nähe, das dazu passt, erscheint hier.',
    post: 'Gesuch aufgeben',
  },
  visitor: {
    title: 'Lass das Material dich finden',
    text: 'Melde dich an, um zu sehen, was zu deinen Gesuchen passt.',
  },
};
