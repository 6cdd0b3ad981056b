export default {
  title: 'Anzeige',
  share: 'Teilen',
  report: 'Diese Anzeige melden',
  negotiable: 'Verhandelbar',
  photo: 'Foto {{number}} von {{count}}',
  previousPhoto: 'Vorheriges Foto',
  nextPhoto: 'Nächstes Foto',
  showMap: 'Karte zeigen',
  map: 'Ungefährer Ort bei {{place}}',
  approximate: 'Zum Schutz der Privatsphäre ist der Ort nur ungefähr.',
  lookingWithin: 'Sucht im Umkreis von {{radius}}.',
  posted: 'Eingestellt am {{date}}.',
  gone: {
    title: 'Diese Anzeige ist nicht verfügbar',
    text: 'Vielleicht wurde sie pausiert oder gelöscht, oder sie ist abgelaufen.',
    findOther: 'Anderes Material finden',
  },
};
