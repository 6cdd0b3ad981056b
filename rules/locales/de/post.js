export default {
  form: {
    title: 'Neue Anzeige',
    editTitle: 'Anzeige bearbeiten',
    signIn: 'Melde dich an, um zu inserieren',
    signInText: 'Verkaufe dein Material oder sag anderen, was du suchst.',
    notEditable: 'Diese Anzeige lässt sich nicht bearbeiten',
    offline:
      'Mach weiter. Was du abschickst, geht raus, sobald du Empfang hast.',
    notStored:
      'Dein Gerät kann den Entwurf nicht speichern. Schaffe etwas Platz.',
    unfinished: 'Du hast einen angefangenen Entwurf',
    onHold:
      'Solange du den Entwurf offen hast, wartet er. Wenn du etwas änderst, schicke ihn unten neu ab.',
    keptChanges:
      'Das sind deine Änderungen vom letzten Mal. Sie sind noch nicht online.',
    similar:
      'Alles außer Fotos und Größe ist übernommen. Prüfe, ob Preis und Beschreibung noch passen.',
    type: 'Art der Anzeige',
    listingTitle: 'Titel',
    titleExample: {
      sell: 'z. B. Core XR7 9 qm 2021',
      wanted: 'z. B. Frontflügel 1500 cm²',
    },
    titleHint: 'Marke, Modell, Größe und Jahr lesen wir daraus.',
    details: 'Weitere Angaben',
    another: 'Noch so eins?',
    suggestions: 'Vorschläge',
    example: 'z. B. {{value}}',
    understood: 'Verstanden: {{value}}',
    sizeUnread: 'Wird so angezeigt. Größenfilter finden sie nicht.',
    otherSize: 'Im Titel steht {{otherSize}}, als Größe unten aber {{size}}.',
    anyCondition: 'Lass es offen, wenn dir jeder Zustand recht ist.',
    budget: 'Budget',
    budgetHint: 'Optional: was du höchstens zahlst.',
    currency: 'Währung',
    localCurrency:
      'Dein Preis ist in {{currency}}. In {{place}} zahlt man in {{local}}.',
    useCurrency: '{{local}} nehmen',
    negotiable: 'Verhandelbar',
    description: 'Beschreibung',
    descriptionExample: {
      sell: 'Wie oft wurde es benutzt? Was ist dabei?',
      wanted: 'Was ist dir wichtig? Bis wann brauchst du es?',
    },
    location: 'Ort',
    choosePlace: 'Ort wählen',
    locationHint:
      'Andere sehen diesen Namen und einen bis zu 1 km entfernten Punkt.',
    radius: 'Suchen im Umkreis von',
    radiusHint: 'Wir melden dir passendes Material in diesem Umkreis.',
    problems_one: 'Bitte prüfe noch 1 Feld.',
    problems_other: 'Bitte prüfe noch {{count}} Felder.',
    publish: 'Veröffentlichen',
    saveDraft: 'Als Entwurf',
    saveChanges: 'Änderungen speichern',
    background: 'Nicht warten',
  },
  problem: {
    title: 'Gib einen Titel ein, etwa Marke, Modell und Größe.',
    category: 'Wähle eine Kategorie.',
    location: 'Wähle einen Ort.',
  },
  limit: {
    posts_one: 'Du kannst heute noch 1 Anzeige aufgeben.',
    posts_other: 'Du kannst heute noch {{count}} Anzeigen aufgeben.',
    noPosts:
      'Du hast dein Tageslimit erreicht. Was du jetzt veröffentlichst, wartet bis {{time}} als Entwurf.',
    active_one: 'Du hast noch Platz für 1 aktive Anzeige.',
    active_other: 'Du hast noch Platz für {{count}} aktive Anzeigen.',
    noneActive:
      'Du hast so viele aktive Anzeigen wie erlaubt. Pausiere erst eine oder markiere sie als verkauft.',
    allQueued:
      'Deine wartenden Entwürfe schöpfen das Tageslimit aus. Diese Anzeige kommt danach dran.',
    myListings: 'Zum Profil',
  },
  photos: {
    label: 'Fotos ({{have}}/{{max}})',
    hint: {
      sell: 'Zeig zuerst das ganze Teil, dann Gebrauchsspuren und Reparaturen.',
      wanted: 'Bei einem Gesuch optional.',
    },
    coverHint: 'Tippe auf ein Foto, um es zum Titelbild zu machen.',
    camera: 'Foto machen',
    library: 'Fotos wählen',
    cover: 'Titelbild',
    isCover: 'Foto 1, das Titelbild',
    makeCover: 'Foto {{number}} zum Titelbild machen',
    remove: 'Foto {{number}} entfernen',
    uploading: 'Foto {{number}} wird hochgeladen',
    waiting: 'Foto {{number}} wartet auf Empfang',
    retry: 'Nochmal',
    retryNamed: 'Foto {{number}} nochmal hochladen',
    notUp:
      'Ein Foto kam nicht durch. Versuch es nochmal oder mach erst einmal weiter.',
    blocked:
      'Ein Foto ist noch nicht hochgeladen. Versuche es erneut oder entferne es.',
    gone: 'Ein Foto ist nicht mehr auf diesem Gerät. Entferne es und füge es neu hinzu.',
  },
  draft: {
    untitled: 'Entwurf ohne Titel',
    copy: 'Kopieren',
    continue: 'Fortsetzen',
    edited: 'Entwurf, {{when}} bearbeitet',
    unsavedEdit: 'Nicht gespeicherte Änderungen ({{when}})',
    sending: 'Wird gesendet …',
    sendingPhoto: 'Foto {{number}} von {{total}} wird gesendet …',
    waitsForSignal: 'Wartet auf Empfang und geht dann von selbst raus.',
    editWaits:
      'Deine Änderungen gehen von selbst raus, sobald du Empfang hast.',
    waitsForLimit:
      '{{reason}} Diese geht raus, sobald die App nach {{time}} offen ist.',
    needsSignal:
      'Lass diese Seite offen und versuche es erneut, wenn du Empfang hast.',
    notPosted: 'Nicht veröffentlicht',
    notSaved: 'Änderungen nicht gespeichert',
    discard: 'Verwerfen',
    drop: 'Entwurf verwerfen',
    dropNamed: '{{title}} verwerfen',
    dropQuestion: 'Diesen Entwurf verwerfen?',
    dropText: 'Text und Fotos werden von diesem Gerät entfernt.',
    dropEdit: 'Änderungen verwerfen',
    dropEditQuestion: 'Deine Änderungen verwerfen?',
    dropEditText: 'Die Anzeige bleibt, wie sie ist.',
  },
  toast: {
    posted: 'Deine Anzeige ist online.',
    postedLater: '„{{title}}“ ist jetzt online.',
    saved: 'Änderungen gespeichert.',
    savedLater: 'Deine Änderungen an „{{title}}“ sind online.',
    queued:
      'Als Entwurf gespeichert. Er wird veröffentlicht, sobald du online bist.',
    editQueued:
      'Änderungen gemerkt. Sie werden gespeichert, sobald du online bist.',
    overLimit:
      'Als Entwurf gespeichert. Er kann ab {{time}} veröffentlicht werden.',
    refused:
      '„{{title}}“ wurde nicht angenommen. Den Grund findest du in deinem Profil.',
    signInAgain: 'Dein Entwurf ist gesichert. Melde dich an, um ihn zu senden.',
    draftSaved: 'Liegt in deinem Profil bei den Entwürfen.',
    nothingToSave: 'Gib erst einen Titel ein oder füge ein Foto hinzu.',
    paused: 'Pausiert. Die Anzeige erscheint nicht mehr im Feed.',
    resumed: 'Deine Anzeige ist wieder aktiv.',
    renewed: 'Um 60 Tage verlängert.',
    renewedAll_one: '1 Anzeige um 60 Tage verlängert.',
    renewedAll_other: '{{count}} Anzeigen um 60 Tage verlängert.',
    renewedSome:
      'Verlängert: {{renewed}}. Weiter abgelaufen: {{left}}, denn dein Limit an aktiven Anzeigen ist erreicht.',
    deleted: 'Anzeige gelöscht.',
  },
  owner: {
    edit: 'Bearbeiten',
    markSold: 'Verkauft?',
    markFound: 'Gefunden?',
    pause: 'Pausieren',
    resume: 'Aktivieren',
    renew: 'Verlängern',
    similar: 'Ähnliches inserieren',
    delete: 'Löschen',
    deleteQuestion: 'Diese Anzeige löschen?',
    deleteText:
      '„{{title}}“ wird endgültig gelöscht. Deine Unterhaltungen bleiben.',
    more: 'Weitere Aktionen',
  },
  sold: {
    sell: {
      title: 'Als verkauft markieren?',
      question: 'Wer hat es gekauft?',
      confirm: 'Verkauf bestätigen',
      done: 'Als verkauft markiert.',
    },
    wanted: {
      title: 'Als gefunden markieren?',
      question: 'Von wem hast du es?',
      confirm: 'Gesuch beenden',
      done: 'Als gefunden markiert.',
    },
    final:
      '„{{title}}“ verschwindet aus Feed, Suche und Karte. Das lässt sich nicht rückgängig machen.',
    mayRate: 'Ihr könnt euch dann gegenseitig bewerten.',
    nobody: 'Jemand anderes',
    nobodyText: 'Eine Person, die dir hier nicht geschrieben hat.',
  },
  mine: {
    tab: {
      active: 'Aktiv',
      paused: 'Pausiert',
      sold: 'Verkauft',
      draft: 'Entwürfe',
      expired: 'Abgelaufen',
      hidden: 'In Prüfung',
    },
    empty: {
      active: {
        title: 'Noch nichts inseriert',
        text: 'Verkaufe, was du nicht mehr fährst, oder frag nach dem, was du brauchst.',
      },
      paused: {
        title: 'Nichts pausiert',
        text: 'Pausiere eine Anzeige, wenn du unterwegs bist, und aktiviere sie später wieder.',
      },
      sold: {
        title: 'Noch nichts verkauft',
        text: 'Was du als verkauft markierst, steht hier.',
      },
      draft: {
        title: 'Keine Entwürfe',
        text: 'Was du anfängst, bleibt hier erhalten, auch ohne Empfang.',
      },
    },
    post: 'Anzeige aufgeben',
    actionsFor: 'Aktionen für {{title}}',
    until: 'Aktiv bis {{date}}',
    posted: 'Eingestellt {{when}}',
    saves_one: '1-mal gemerkt',
    saves_other: '{{count}}-mal gemerkt',
    expired_one: '1 Anzeige ist abgelaufen.',
    expired_other: '{{count}} Anzeigen sind abgelaufen.',
    renewAll: 'Alle verlängern',
    queued_one: '1 Entwurf wartet auf den Versand.',
    queued_other: '{{count}} Entwürfe warten auf den Versand.',
    refused_one: '1 Entwurf wurde nicht angenommen.',
    refused_other: '{{count}} Entwürfe wurden nicht angenommen.',
    show: 'Ansehen',
    hiddenText:
      'Diese Anzeigen wurden gemeldet und bleiben verborgen, bis die Moderation sie geprüft hat.',
  },
};
