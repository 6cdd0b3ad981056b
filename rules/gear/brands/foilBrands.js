// Makers known for foils and wings. Model-written, so it may hold slips and lack new models.
export const FOIL_BRANDS = [
  {
    name: 'Armstrong',
    spellings: ['Armstrong Foils'],
    models: {
      foil: 'CF, HS, HA, MA, APF',
      foil_board: 'FG Wing, Midlength',
      inflatable_wing: 'A-Wing, XPS',
    },
  },
  {
    name: 'Sabfoil',
    spellings: ['Moses', 'Moses Hydrofoil'],
    models: { foil: 'Onda, Razor, Leviathan, Medusa, Balz, Kraken' },
  },
  {
    name: 'Gong',
    spellings: ['Gong Galaxy'],
    models: {
      foil: 'Allvator, X-Over, Curve, Fluid, Veloce, Ypra, Sirus',
      foil_board: 'Hipe, Lance, Mint, Zuma, Lethal',
      inflatable_wing: 'Droid, Neutra, Pulse, SuperPower, Plus',
    },
  },
  {
    name: 'Takuma',
    models: {
      foil: 'Kujira, Kujira 2, Helium, LOL',
      inflatable_wing: 'Wing Ride',
    },
  },
  {
    name: 'Lift',
    isCommonWord: true,
    spellings: ['Lift Foils'],
    models: { foil: 'High Aspect, Surf V2, Havoc' },
  },
  {
    name: 'Code',
    isCommonWord: true,
    spellings: ['Code Foils'],
    models: { foil: 'S Series, R Series, X Series' },
  },
  {
    name: 'GoFoil',
    models: { foil: 'GL, NL, RS, Iwa, Maliko' },
  },
  {
    name: 'Unifoil',
    models: { foil: 'Progression, Hyper, Vyper' },
  },
  {
    name: 'AFS',
    spellings: ['AFS Foils'],
    models: {
      foil: 'Silk, Pure, Performer, Flyer',
      foil_board: 'Blackbird, Whitebird',
      inflatable_wing: 'Diamond, Wilf',
    },
  },
  {
    name: 'Levitaz',
    models: { foil: 'Cruizer, Element, Shaka, Bionic' },
  },
  {
    name: 'Alpinefoil',
    models: { foil: 'Access, Ultimate' },
  },
  {
    name: "Mike's Lab",
    models: { foil: 'Bullet' },
  },
  {
    name: 'Indiana',
    models: { foil: 'Barracuda, Manta, Condor' },
  },
  {
    name: 'Fanatic',
    models: {
      foil_board: 'Sky Wing, Sky Free, Sky Style, Sky Air, Sky Surf',
      foil: 'Aero, Flow',
    },
  },
  {
    name: 'Starboard',
    models: {
      foil_board: 'Take Off, Above, Ace Foil',
      inflatable_wing: 'FreeWing Air, FreeWing Go, FreeWing Nitro',
    },
  },
  {
    name: 'Ensis',
    models: {
      inflatable_wing: 'Score, Spin, Top Spin',
      foil_board: "Rock'n'Roll, Waltz, Twist",
    },
  },
  {
    name: 'Vayu',
    models: { inflatable_wing: 'VVing, Aura, Eos', foil_board: 'Flyr' },
  },
  {
    name: 'KT',
    spellings: ['KT Surfing', 'KT Foiling'],
    models: {
      foil_board: 'Drifter, Ginxu, Dragonfly, Super K',
      foil: 'Nomad, Atlas',
    },
  },
  {
    name: 'JP Australia',
    spellings: ['JP'],
    models: { foil_board: 'X-Winger, F-Winger, S-Winger' },
  },
  {
    name: 'NeilPryde',
    spellings: ['NP', 'Pryde'],
    models: {
      inflatable_wing: 'Fly, Firefly',
      foil: 'Glide Surf',
      wetsuit: 'Combat, Mission, Rise',
    },
  },
  {
    name: 'BRM',
    spellings: ['Boardriding Maui'],
    models: { parawing: 'Maliko, Kanaha', inflatable: 'Cloud' },
  },
  {
    name: 'Tabou',
    models: { foil_board: 'Pocket Air, Magic Carpet' },
  },
  {
    name: 'PPC',
    spellings: ['PPC Foiling'],
    models: { inflatable_wing: 'M1, M2, Surge', foil_board: 'Soar' },
  },
];
