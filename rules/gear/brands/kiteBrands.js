// Makers known for kites, the best known first. Model-written, so it may hold slips and lack new models.
export const KITE_BRANDS = [
  {
    name: 'Duotone',
    spellings: ['Duotone Kiteboarding', 'Duoton', 'DTK'],
    models: {
      inflatable:
        'Evo, Evo SLS, Evo D/LAB, Rebel, Rebel SLS, Rebel D/LAB, Dice, Dice SLS, Neo, Neo SLS, Neo D/LAB, Vegas, Mono, Juice, Juice D/LAB',
      foil_kite: 'Capa',
      twin_tip:
        'Jaime, Jaime SLS, Select, Select SLS, Gonzales, Spike, Soleil, Team Series, Gambler',
      surfboard: 'Whip, Wam, Fish, Volt, Voke',
      foil_board: 'Pace, Sky Free, Sky Style, Sky Wing, Downwinder',
      inflatable_wing:
        'Unit, Unit SLS, Unit D/LAB, Slick, Slick SLS, Echo, Ventis, Float',
      foil: 'Spirit, Aero Free, Aero Carve, Aero Lift, Aero Glide',
      bar: 'Click Bar, Trust Bar',
    },
  },
  {
    name: 'North',
    spellings: ['North Kiteboarding', 'North Kites', 'NKB'],
    models: {
      inflatable:
        'Orbit, Orbit Pro, Orbit Ultra, Reach, Carve, Pulse, Code Zero',
      twin_tip:
        'Atmos, Atmos Carbon, Atmos Hybrid, Prime, Focus, Astra, Trace, Flare',
      surfboard: 'Charge, Comp, Cross',
      foil_board: 'Sense, Scoop, Seek, Swell',
      inflatable_wing: 'Nova, Nova Pro, Mode, Mode Pro, Loft',
      foil: 'Sonar',
      bar: 'Navigator, Navigator Pro',
    },
  },
  {
    name: 'Core',
    spellings: ['Core Kites', 'Core Kiteboarding'],
    models: {
      inflatable:
        'XR, XR4, XR5, XR6, XR7, XR8, XR Pro, GTS, GTS4, GTS5, GTS6, Nexus, Nexus 2, Nexus 3, Nexus 4, Section, Section 3, Section 4, XLITE, XLITE 2, Pace, Pace Pro, Air Pro, Impact',
      twin_tip:
        'Fusion, Fusion 4, Fusion 5, Fusion 6, Choice, Choice 4, Choice 5, Bolt',
      surfboard: 'Ripper, Green Room',
      foil_board: 'Roamer',
      inflatable_wing: 'Halo, Halo Pro',
      foil: 'SLC, Spectrum',
      bar: 'Sensor, Sensor 2, Sensor 2S, Sensor 3, Sensor 3S, Sensor 3 Pro, Sensor 4',
    },
  },
  {
    name: 'Cabrinha',
    spellings: ['Cabrina', 'Cabrinah', 'Cabrhina'],
    models: {
      inflatable:
        'Switchblade, Moto, Moto X, Drifter, FX, FX2, Contra, Nitro, Radar, Chaos',
      twin_tip: 'Ace, Spectrum, XCaliber, Stylus',
      surfboard: 'Spade, Method, Cutlass',
      foil_board: 'Macro, Code',
      inflatable_wing: 'Mantis, Crosswing, Vision',
      foil: 'H-Series, X-Series',
      bar: 'Overdrive, Trimlite, Unify',
    },
  },
  {
    name: 'F-One',
    spellings: ['F-One Kites'],
    models: {
      inflatable: 'Bandit, Bandit S, Breeze, Trigger, Bullit',
      foil_kite: 'Diablo, Halo',
      twin_tip: 'Trax, WTF, Next Gen',
      surfboard: 'Mitu, Mitu Pro, Slice, Magnet',
      foil_board: 'Rocket, Rocket Wing, Rocket Air, Pocket',
      inflatable_wing: 'Strike, Strike CWC, Swing, Origin',
      parawing: 'Plume',
      foil: 'Phantom, Gravity, Seven Seas, Eagle, SK8, Mirage, Escape',
      bar: 'Linx, Atom',
    },
  },
  {
    name: 'Ozone',
    spellings: ['Ozone Kites'],
    models: {
      inflatable: 'Enduro, Edge, Catalyst, Reo, Zephyr, Alpha, AMP, Vortex',
      foil_kite: 'Chrono, Hyperlink, R1, Explore, Subzero',
      trainer: 'Ignition',
      twin_tip: 'Code, Torque, Base',
      inflatable_wing: 'Wasp, Flux, Fly, Flow',
      parawing: 'Pocket Rocket',
      bar: 'Contact',
    },
  },
  {
    name: 'Naish',
    spellings: ['Naish Kiteboarding'],
    models: {
      inflatable: 'Pivot, Triad, Boxer, Dash, Slash, Torch, Ride, Park, Psycho',
      twin_tip: 'Motion, Monarch, Hero, Drive, Orbit',
      surfboard: 'Global, Go-To, Skater',
      foil_board: 'Hover',
      inflatable_wing: 'Wing-Surfer, Matador, ADX',
      foil: 'Jet, Ultra Jet, Mach 1',
      bar: 'Torque',
    },
  },
  {
    name: 'Slingshot',
    spellings: ['Slingshot Sports'],
    models: {
      inflatable:
        'Rally, Rally GT, RPM, RPX, SST, Ghost, Machine, UFO, Code, Fuel',
      twin_tip: 'Misfit, Crisis, Asylum, Refraction, Formula',
      surfboard: 'Celero, Mixer, Sci-Fly',
      foil_board: 'Dwarf Craft, Alien Air, Wing Craft',
      inflatable_wing: 'SlingWing, Javelin',
      foil: 'Hover Glide, Phantasm, One-Lock',
      bar: 'Sentry, Compstick',
    },
  },
  {
    name: 'Airush',
    models: {
      inflatable: 'Lithium, Union, Ultra, Lift, Razor, Session',
      twin_tip: 'Apex, Switch, Livewire',
      surfboard: 'Comp, Amp',
      inflatable_wing: 'FreeWing',
      bar: 'Ride Bar, Cleat Bar',
    },
  },
  {
    name: 'Eleveight',
    spellings: ['Eleveight Kites', 'Elev8', 'Eleveigth'],
    models: {
      inflatable: 'RS, XS, FS, WS, OS, PS',
      twin_tip: 'Process, Master, Ignition, Commander',
      surfboard: 'Curl, Escape',
      inflatable_wing: 'WFS',
      bar: 'CS Vary',
    },
  },
  {
    name: 'Flysurfer',
    spellings: ['Flysurf'],
    models: {
      foil_kite:
        'Soul, Soul 2, Sonic, Sonic 3, Sonic 4, Speed, Peak, Peak 4, Peak 5, VMG, Viron, Hybrid',
      inflatable: 'Boost, Stoke, Era, Indie',
      twin_tip: 'Radical, Flydoor, Rush',
      inflatable_wing: 'Mojo, Tao',
      parawing: 'Pow',
      bar: 'Force, Infinity, Connect',
    },
  },
  {
    name: 'Reedin',
    models: {
      inflatable: 'SuperModel, HyperModel, MasterModel',
      twin_tip: 'KevPro, Super E, Snackpack',
      surfboard: 'No Brainer, SuperWave',
      foil_board: 'Feather',
      inflatable_wing: 'SuperWing, SuperNatural',
      bar: 'DreamStick',
    },
  },
  {
    name: 'Harlem',
    spellings: ['Harlem Kitesurfing'],
    models: { inflatable: 'Force, Go, Thrive, Peak', bar: 'Lead' },
  },
  {
    name: 'Ocean Rodeo',
    models: {
      inflatable: 'Flite, Roam, Rise, Prodigy, Razor, Crave',
      twin_tip: 'Mako',
      inflatable_wing: 'Glide',
      drysuit: 'Soul, Heat',
      bar: 'Shift',
    },
  },
  {
    name: 'RRD',
    spellings: ['Roberto Ricci Designs', 'Roberto Ricci'],
    models: {
      inflatable: 'Passion, Religion, Obsession, Vision, Emotion, Addiction',
      twin_tip: 'Bliss, Poison, Juice, Placebo',
      surfboard: 'Maquina, Cotan',
      foil_board: 'Beluga',
      inflatable_wing: 'Wind Wing, Evo Wing',
      bar: 'Global Bar',
      wetsuit: 'Fahrenheit, Celsius',
    },
  },
  {
    name: 'Liquid Force',
    models: {
      inflatable: 'NV, Envy, Solo, WOW, P1',
      twin_tip: 'Edge, Legacy, Radnium',
      foil: 'Impulse, Thruster',
    },
  },
  {
    name: 'CrazyFly',
    models: {
      inflatable: 'Sculp, Hyper, Nuke, Infinity',
      twin_tip:
        'Raptor, Raptor LTD, Raptor Extreme, Bulldozer, Allround, Cruiser',
      bar: 'Sick Bar, Savvy',
    },
  },
  {
    name: 'Best',
    isCommonWord: true,
    spellings: ['Best Kiteboarding'],
    models: {
      inflatable: 'Kahoona, TS, Roca, Cabo, GP',
      twin_tip: 'Armada, Procreator',
    },
  },
  {
    name: 'Switch',
    isCommonWord: true,
    spellings: ['Switch Kites'],
    models: { inflatable: 'Nitro, Element, Method, Helium' },
  },
  {
    name: 'Gaastra',
    spellings: ['GA Kites'],
    models: {
      inflatable: 'Pure, Spark, IQ, Jet',
      inflatable_wing: 'Cross, Poison',
    },
  },
  {
    name: 'Gin',
    isCommonWord: true,
    spellings: ['Gin Kiteboarding'],
    models: { foil_kite: 'Shaman, Spirit, Marabou' },
  },
  {
    name: 'Peter Lynn',
    models: {
      foil_kite: 'Nova, Aero',
      inflatable: 'Fury, Swell',
      trainer: 'Hornet, Impulse',
    },
  },
  {
    name: 'HQ',
    spellings: ['HQ4'],
    models: { foil_kite: 'Matrixx, Montana', trainer: 'Hydra, Rush' },
  },
  {
    name: 'Spleene',
    models: { twin_tip: 'Door, Monster Door, RIP', inflatable: 'QX, SPX' },
  },
  {
    name: 'Takoon',
    models: {
      inflatable: 'Furia',
      wing: 'V3, V4, VX',
      foil_board: 'Glide, Escape',
    },
  },
  {
    name: 'Wainman',
    spellings: ['Wainman Hawaii'],
    models: { inflatable: 'Rabbit, Smoke, Boss', twin_tip: 'Joke, Blunt' },
  },
  {
    name: 'Blade',
    isCommonWord: true,
    spellings: ['Blade Kiteboarding'],
    models: { inflatable: 'Trigger, Fat Lady, Skinny Boy' },
  },
];
