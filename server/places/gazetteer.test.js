import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { haversineKm } from '../../rules/geo.js';
import { openGazetteer } from './gazetteer.js';
import { INDEX_PATH, PLACE_COLUMNS } from './indexFile.js';

const gazetteer = openGazetteer();
after(() => gazetteer.close());

const label = place => place && `${place.name} ${place.countryCode}`;
const first = (query, favoured) => label(gazetteer.search(query, favoured)[0]);

const FIRST_RESULTS = {
  'a spot that is no town': {
    'Cumbuco BR': ['Cumbuco'],
    'Brouwersdam NL': ['Brouwersdam'],
    'Lo Stagnone IT': ['Lo Stagnone', 'stagnone'],
  },
  'a spot before its namesakes': {
    'Le Morne MU': ['Le Morne'],
    'La Ventana MX': ['La Ventana'],
    'Santa Maria CV': ['Santa Maria'],
  },
  'an island or lake': {
    'Fuerteventura ES': ['Fuerteventura'],
    'Lake Garda IT': ['Lake Garda', 'Gardasee', 'lago di garda'],
  },
  'a whole name before a prefix': {
    'Hel PL': ['Hel'],
    'Helsinki FI': ['Hels'],
  },
  'other spellings and languages': {
    'Munich DE': [
      'München',
      'Muenchen',
      'munchen',
      'MUNICH',
      'Monaco di Baviera',
    ],
    'Rügen DE': ['Ruegen', 'rugen'],
    'Grüner Brink DE': ['gruener brink'],
    'Cape Town ZA': ['Kapstadt', 'capetown', '  cape   town '],
  },
  'abbreviations and hyphens': {
    'Sankt Peter-Ording DE': [
      'St. Peter Ording',
      'saint peter-ording',
      'st.peter-ording',
      'SPO',
    ],
    'Saint-Malo FR': ['st malo', 'Sankt Malo'],
    "Ho'okipa US": ['hookipa', 'Ho’okipa'],
  },
  'letters without a plain base': {
    'Klitmøller DK': ['Klitmoller', 'Klitmoeller', 'KLITMØLLER'],
    'Chałupy PL': ['chalupy'],
    'Alaçatı TR': ['alacati', 'ALAÇATI'],
  },
  'a trailing country': {
    'Tarifa ES': [
      'tarifa spain',
      'Tarifa, España',
      'tarifa spanien',
      'tarifa spa',
    ],
    'Tarifa EC': ['tarifa ecuador'],
    'Hel PL': ['hel polska'],
    'Lagos PT': ['Lagos, Portugal'],
    'Dakhla EH': ['dakhla morocco'],
  },
  'a trailing region, island or city': {
    'Tarifa ES': [
      'Tarifa, Andalusia, Spain',
      'tarifa andalucía',
      'tarifa cadiz',
    ],
    'Paris US': ['paris texas', 'Paris, TX'],
    'Exmouth AU': ['exmouth western australia'],
    'Exmouth GB': ['exmouth uk'],
    'Palau IT': ['palau sardegna'],
    'Paje TZ': ['paje zanzibar'],
  },
  'a leading country, region or island': {
    'Tarifa ES': ['spain tarifa', 'andalusien tarifa', 'spain tarfia'],
    'Sotavento ES': ['fuerteventura sotavento'],
    'Porto Pollo IT': ['sardinien porto pollo'],
  },
  'the town after an unlisted beach': {
    'Tampa US': ['zzzz beach tampa', 'zzzz tampa florida'],
  },
  'the town that a water is named after': {
    'Eckernförde DE': ['eckernfoerder bucht'],
    'Rangsdorf DE': ['Rangsdorfer See'],
  },
  'a name made of common words': {
    'Cape Coast GH': ['cape coast ghana'],
    'Praia CV': ['praia cape verde'],
    'Safety Bay AU': ['kitespot safety bay'],
    'Isla Blanca MX': ['playa de isla blanca'],
  },
  'a country or region alone': {
    'Dakhla EH': ['Morocco'],
    'Alvor PT': ['Algarve'],
  },
  'words that are no part of the name': {
    'Cumbuco BR': ['cumbuco beach', 'praia do cumbuco', 'kitesurfing cumbuco'],
    'Quiberon FR': ['baie de quiberon'],
    'Tarifa ES': ['tarifa zzzz'],
  },
  'a slip of the thumb': {
    'Tarifa ES': [
      'Tarfia',
      'Tarifs',
      'Rarifa',
      'Tariffa',
      'atrifa',
      'tarfia spain',
      'tarifa spian',
    ],
    'Fuerteventura ES': ['Fuertaventura', 'Feurteventura', 'Fuertevntura'],
    'Jericoacoara BR': ['Jericoacora', 'Jerikoakoara'],
    'Hamburg DE': ['Hambrug'],
    'Valdevaqueros ES': ['valdevaqeros tarifa'],
    'La Ventana MX': ['la ventana mexioc'],
  },
  'a name while it is typed': {
    'Tarifa ES': ['tarif'],
    'Brouwersdam NL': ['brouw'],
    'Amsterdam NL': ['amst'],
    'Sankt Peter-Ording DE': ['st peter o', 'sankt peter or'],
  },
  'other scripts': {
    'Tokyo JP': ['東京'],
    'Moscow RU': ['Москва', 'моск'],
    'Athens GR': ['Αθήνα'],
    'Hurghada EG': ['الغردقة'],
    'Busan KR': ['부산'],
  },
};

for (const [kind, expectations] of Object.entries(FIRST_RESULTS)) {
  describe(`search finds ${kind}`, () => {
    for (const [expected, queries] of Object.entries(expectations)) {
      for (const query of queries) {
        test(query, () => assert.equal(first(query), expected));
      }
    }
  });
}

describe('search', () => {
  test('gives region, country and kind', () => {
    assert.deepEqual(gazetteer.search('La Ventana')[0], {
      name: 'La Ventana',
      region: 'Baja California Sur',
      country: 'Mexico',
      countryCode: 'MX',
      kind: 'spot',
      lat: 24.05,
      lng: -109.99,
    });
  });

  test('favours the namesake near a position, but no village over a capital', () => {
    const region = near => gazetteer.search('Portland', near)[0].region;
    assert.equal(region(), 'Oregon');
    assert.equal(region({ lat: 43.7, lng: -70.3 }), 'Maine');
    assert.equal(first('Exmouth', { lat: -31.9, lng: 115.9 }), 'Exmouth AU');
    assert.equal(first('Paris', { lat: 40.7, lng: -74 }), 'Paris FR');
  });

  test('lists a spot and the town that it is once', () => {
    for (const query of [
      'Tarifa',
      'Klitmøller',
      'Cabarete',
      'Sankt Peter-Ording',
    ]) {
      const results = gazetteer.search(query);
      const same = results.filter(
        place => place.name === query && haversineKm(place, results[0]) < 50,
      );
      assert.equal(same.length, 1, query);
    }
  });

  test('finds nothing for text without a name in it', () => {
    for (const query of [
      '',
      ' ',
      '\0',
      '🪁',
      `"'%_*`,
      '\ud83e',
      'qxzj'.repeat(50),
    ]) {
      assert.deepEqual(gazetteer.search(query), []);
    }
  });

  test('answers any text with at most ten places', () => {
    assert.equal(gazetteer.search('s').length, 10);
    const text = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 200 }),
      fc.stringMatching(/^[a-e ,']{0,200}$/),
    );
    fc.assert(
      fc.property(text, query => gazetteer.search(query).length <= 10),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('a position', () => {
  test('on a beach is named after the spot, or after its town', () => {
    const beach = { lat: 36.066, lng: -5.688 };
    assert.equal(label(gazetteer.nearest(beach)), 'Valdevaqueros ES');
    const harbour = { lat: 36.01, lng: -5.6 };
    assert.equal(gazetteer.nearest(harbour).kind, 'spot');
    assert.equal(label(gazetteer.nearestTown(harbour)), 'Tarifa ES');
    assert.equal(gazetteer.nearestTown(harbour).kind, 'town');
  });

  test('in a city centre is named after the city', () => {
    assert.equal(
      label(gazetteer.nearest({ lat: 52.52, lng: 13.405 })),
      'Berlin DE',
    );
  });

  test('in the middle of an island or lake is named after a town', () => {
    for (const query of ['Fuerteventura', 'Lake Garda']) {
      assert.equal(gazetteer.nearest(gazetteer.search(query)[0]).kind, 'town');
    }
  });

  test('gets the same town as a scan of all towns, anywhere on Earth', () => {
    const db = new Database(INDEX_PATH, { readonly: true });
    const towns = db
      .prepare(
        `SELECT ${PLACE_COLUMNS} FROM places WHERE kind = 'town' AND band IS NOT NULL`,
      )
      .all();
    db.close();
    const agrees = (lat, lng) => {
      const km = place => haversineKm({ lat, lng }, place);
      const least = towns.reduce(
        (best, town) => Math.min(best, km(town)),
        Infinity,
      );
      return km(gazetteer.nearestTown({ lat, lng })) === least;
    };
    const degrees = max =>
      fc.integer({ min: -max * 100, max: max * 100 }).map(n => n / 100);
    fc.assert(fc.property(degrees(90), degrees(180), agrees), {
      seed: 1,
      numRuns: 60,
      examples: [
        [90, 0],
        [-90, 0],
        [-48.9, -123.4],
        [-16.8, 180],
        [-16.8, -179.99],
        [65, 179.9],
      ],
    });
  });

  test('that is none is refused', () => {
    assert.throws(() => gazetteer.nearest({ lat: NaN, lng: 0 }), RangeError);
  });
});
