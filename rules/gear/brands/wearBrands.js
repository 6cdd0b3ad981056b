// Makers known for harnesses and wetsuits. Model-written, so it may hold slips and lack new models.
export const WEAR_BRANDS = [
  {
    name: 'Mystic',
    spellings: ['Mystic Boarding', 'Mistic'],
    models: {
      waist: 'Majestic, Majestic X, Stealth, Warrior, Star, Legend, Gem',
      seat: 'Aviator, Driver, Marshall',
      wetsuit: 'Majestic, Marshall, Star, Voltt, Jayde, Dazzled',
      helmet: 'MK8, Vandal',
      vest: 'Block',
      bag: 'Golfbag Pro',
    },
  },
  {
    name: 'ION',
    models: {
      waist: 'Riot, Riot Curv, Apex, Apex Curv, Spectre, Nova, Sol, Axxis',
      seat: 'Radar, Echo',
      wetsuit:
        'Seek, Seek Core, Seek Amp, Seek Select, Element, Amaze, Amaze Core, Strike, Onyx',
      vest: 'Vector, Collision',
      helmet: 'Slash, Hardcap',
      bag: 'Gearbag',
    },
  },
  {
    name: 'Manera',
    models: {
      waist: 'Exo, Union, Eclipse, Halo',
      wetsuit: 'X10D, Meteor, Magma, Seafarer, Alt',
      bag: '747',
    },
  },
  {
    name: 'Ride Engine',
    models: {
      waist: 'Elite, Elite Carbon, Prime, Saber, Lyte, Momentum',
      seat: 'Contour',
      wetsuit: 'Apoc, Onsen',
    },
  },
  {
    name: 'Prolimit',
    models: {
      waist: 'Vapor, Addict, Predator',
      wetsuit: 'Mercury, Predator, Raider, Fire, Oxygen',
      drysuit: 'Nordic',
    },
  },
  {
    name: 'Dakine',
    models: {
      waist: 'C-1, C-2, Pyro, Renegade, Wahine',
      seat: 'Fusion, Nitrous, Vega',
      wetsuit: 'Mission, Cyclone',
    },
  },
  {
    name: "O'Neill",
    spellings: ['Oneil'],
    models: {
      wetsuit: 'Hyperfreak, Psycho, Psycho Tech, Epic, Reactor, Bahia',
    },
  },
  {
    name: 'Rip Curl',
    models: { wetsuit: 'Flashbomb, E-Bomb, Dawn Patrol, Omega' },
  },
  {
    name: 'Xcel',
    models: { wetsuit: 'Drylock, Infiniti, Comp, Axis' },
  },
  {
    name: 'Billabong',
    models: { wetsuit: 'Furnace, Absolute, Revolution, Synergy' },
  },
  {
    name: 'Quiksilver',
    spellings: ['Quicksilver'],
    models: { wetsuit: 'Highline, Syncro, Everyday Sessions' },
  },
  {
    name: 'Roxy',
    models: { wetsuit: 'Syncro, Swell Series, Prologue' },
  },
  {
    name: 'Patagonia',
    models: { wetsuit: 'R1, R2, R3, R4, R5' },
  },
  {
    name: 'Sooruz',
    models: { wetsuit: 'Guru, Fighter, Fly' },
  },
  {
    name: 'C-Skins',
    models: { wetsuit: 'ReWired, Session, Legend, Wired' },
  },
  {
    name: 'Vissla',
    models: { wetsuit: '7 Seas, High Seas, North Seas' },
  },
  {
    name: 'Forward WIP',
    spellings: ['WIP'],
    models: { helmet: 'Wiflex, Pro WIP', vest: 'Wing Impact' },
  },
  {
    name: 'Orao',
    models: { inflatable: 'Straterial', twin_tip: 'TT500' },
  },
];
