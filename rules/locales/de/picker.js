export default {
  camera: 'Foto aufnehmen',
  library: 'Aus der Galerie wählen',
  denied: {
    camera:
      'Kite Gear braucht die Kamera, um ein Foto aufzunehmen. Erlaube sie in den Einstellungen oder wähle ein vorhandenes Foto.',
    library:
      'Kite Gear braucht Zugriff auf deine Fotos, um eines hinzuzufügen. Erlaube ihn in den Einstellungen.',
  },
  openSettings: 'Einstellungen',
  unavailable:
    'Dieses Gerät hat keine nutzbare Kamera. Wähle ein vorhandenes Foto.',
  unreadable: 'Diese Datei lässt sich nicht als Foto lesen. Wähle eine andere.',
  leftOut_one:
    '{{count}} Datei fehlt: Sie ließ sich nicht als Foto hinzufügen.',
  leftOut_other:
    '{{count}} Dateien fehlen: Sie ließen sich nicht als Fotos hinzufügen.',
  no_room: 'Dein Gerät kann das Foto nicht speichern. Schaffe etwas Platz.',
  too_large: 'Dieses Foto ist zu groß. Wähle ein anderes.',
};
