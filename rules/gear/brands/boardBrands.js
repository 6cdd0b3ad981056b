// Makers known for kiteboards. Model-written, so it may hold slips and lack new models.
export const BOARD_BRANDS = [
  {
    name: 'Nobile',
    models: {
      twin_tip: 'NHP, NHP Split, 2HD, Flying Carpet, NBL, T5',
      surfboard: 'Infinity',
    },
  },
  {
    name: 'Shinn',
    models: {
      twin_tip: 'Monk, Bronq, Ronson, Pinbot, ADHD, Sneaker',
      foil_board: 'Jackson',
    },
  },
  {
    name: 'Carved',
    models: { twin_tip: 'Imperator, Imperator 6, Imperator 7, Tantrum' },
  },
  {
    name: 'Lieuwe',
    models: { twin_tip: 'Shotgun, Falcon, Awesome, Say No More' },
  },
  {
    name: 'Brunotti',
    models: { twin_tip: 'Dimension, Riptide, Youri Pro', harness: 'Defence' },
  },
  {
    name: 'Axis',
    spellings: ['Axis Foils'],
    models: {
      twin_tip: 'Vanguard, Limited',
      foil_board: 'Froth, Tray',
      foil: 'ART, ART Pro, BSC, HPS, PNG, Spitfire, Fireball',
    },
  },
  {
    name: 'Firewire',
    models: { surfboard: 'Vader, Vanguard' },
  },
  {
    name: 'Appletree',
    spellings: ['Appletree Surfboards'],
    models: {
      surfboard: "Applino, Klokhouse, Luke's Leaf",
      foil_board: 'Apple Slice, Jazz, Skipper',
    },
  },
];
