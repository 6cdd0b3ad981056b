import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { SORTS } from '../../rules/filters.js';
import { HOUR } from '../../rules/limits.js';
import { inTransaction } from '../db/transaction.js';
import { TARIFA } from '../testing/client.js';
import { startServer } from '../testing/harness.js';
import { NO_LIMITS } from '../testing/searchMarket.js';
import { rebuildSearch } from './sync.js';

const GEAR = {
  evo9: { title: 'Duotone Evo', size: '9 m²', year: 2022 },
  evo12: {
    title: 'Evo SLS like new',
    brand: 'Duotone',
    model: 'Evo SLS',
    size: '12',
    description: 'I also sell a 9m.',
  },
  xr7: { title: 'Core XR7 13,5qm inkl. Sensor 3 Bar' },
  bandit: { title: 'Bandit for sale', brand: 'F-ONE', size: '5m' },
  switchblade: {
    title: 'Top Zustand',
    brand: 'Cabrinha',
    model: 'Switchblade',
    description: 'Größe passt, très léger. 100% dicht',
  },
  newRebel: { title: 'Duotone Rebel', brand: 'Duotone', model: 'Rebel' },
  oldRebel: { title: 'North Rebel 2016', brand: 'North', model: 'Rebel' },
  orbit: { title: 'North Orbit', brand: 'North', model: 'Orbit' },
  twinTip: {
    title: 'Jaime, barely used',
    category: 'board',
    subtype: 'twin_tip',
    size: '138x41',
  },
  surf: { title: 'Whip strapless', category: 'board', size: `5'4"` },
  frontWing: { title: 'Sabfoil set', category: 'foil', size: '1500cm2' },
  suit: { title: 'Mystic Majestic', category: 'wetsuit', size: '5/4 medium' },
  russian: { title: 'Продам трапецию', category: 'harness' },
  japanese: { title: '中古カイトバッグ売ります', category: 'accessory' },
  thai: { title: 'ขายว่าวมือสอง', category: 'accessory' },
  corn: { title: 'Pump, corn yellow', category: 'accessory' },
};
const KITES = [
  'evo9',
  'evo12',
  'xr7',
  'bandit',
  'switchblade',
  'newRebel',
  'oldRebel',
  'orbit',
];

const FINDS = [
  [
    [
      'evo 9m',
      'EVO 9 m²',
      'evo 9qm',
      '9 m2 evo',
      'evo 9',
      'evo 9.0m',
      'duotone 2022',
    ],
    ['evo9'],
  ],
  [['evo 12m', 'evosls', 'evo-sls'], ['evo12']],
  [['13.5m', '13,5', 'xr7', 'xr 7', 'core kite'], ['xr7']],
  [['fone', 'f one', 'F-ONE', '5m'], ['bandit']],
  [
    [
      'cabrina',
      'switchbl',
      'cabirnha swichblade',
      'grosse',
      'TRES LEGER',
      '100%',
      '"top" (zustand)',
    ],
    ['switchblade'],
  ],
  [
    ['north rebel', 'duotone rebel', 'rebel'],
    ['newRebel', 'oldRebel'],
  ],
  [
    ['north', 'nkb'],
    ['oldRebel', 'orbit'],
  ],
  [['kite', 'kites'], KITES],
  [['138', '138cm', '138 x 41', 'twin tip', 'twintip board'], ['twinTip']],
  [[`5'4`, '5’4”', '163 cm'], ['surf']],
  [['1500 cm²', 'foil 1500'], ['frontWing']],
  [['wetsuit m', '5/4', 'wetsuit medium', '5/4mm'], ['suit']],
  [['трапец', 'ПРОДАМ'], ['russian']],
  [['カイト', 'ｶｲﾄ', 'バッグ', '中古', '売', 'す'], ['japanese']],
  [['ว่าว', 'มือสอง'], ['thai']],
  // "corn" is one slip from Core, but a listing has it.
  [['corn'], ['corn']],
  [
    [
      'duotone orbit',
      'evo 7m',
      'evo zzzz',
      'evo OR orbit',
      '%',
      '_',
      '*',
      '\\',
      "' or 1=1 --",
      'バイト',
      '3'.repeat(200),
    ],
    [],
  ],
];

let server;
const names = new Map();

before(async () => {
  server = await startServer(NO_LIMITS);
  const seller = await server.signUp();
  for (const [name, fields] of Object.entries(GEAR)) {
    names.set((await seller.publish(fields)).id, name);
  }
});
after(() => server.close());

for (const [queries, expected] of FINDS) {
  test(`“${queries[0]}” and its like find ${expected.join(', ') || 'nothing'}`, async () => {
    for (const q of queries) {
      for (const place of [{}, { lat: TARIFA.lat, lng: TARIFA.lng }]) {
        const { items } = await server.visitor.get('/listings', {
          q,
          ...place,
        });
        assert.deepEqual(
          items.map(({ id }) => names.get(id)).sort(),
          expected.toSorted(),
          q,
        );
      }
    }
  });
}

test('a blank query filters nothing', async () => {
  const { total } = await server.visitor.get('/listings/facets', { q: '  ' });
  assert.equal(total, names.size);
});

test('an edit drops the old words', async () => {
  const seller = await server.signUp();
  const { id } = await seller.publish({ title: 'Lavender colours' });
  await seller.patch(`/listings/${id}`, { title: 'Turquoise colours' });
  const count = async q => (await seller.get('/listings', { q })).items.length;
  assert.deepEqual([await count('lavender'), await count('turquoise')], [0, 1]);
});

test('a word that over a thousand listings have is paged and sorted like any other', async t => {
  const crowded = await startServer(NO_LIMITS);
  t.after(() => crowded.close());
  const seller = await crowded.signUp();
  const { id } = await seller.publish({ title: 'Common gear' });
  const { db } = crowded.ctx;
  const row = await db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', Number(id))
    .executeTakeFirst();
  for (let batch = 0; batch < 3; batch += 1) {
    const copies = Array.from({ length: 350 }, (_, index) => ({
      ...row,
      id: undefined,
      title: `Common gear${index}`,
      published_at: row.published_at - (350 * batch + index) * HOUR,
    }));
    await db.insertInto('listings').values(copies).execute();
  }
  await inTransaction(crowded.ctx, rebuildSearch);
  const near = { lat: TARIFA.lat, lng: TARIFA.lng };
  const idsFor = async query =>
    (await seller.getAll('/listings', query)).map(item => item.id);
  for (const sort of SORTS) {
    assert.deepEqual(
      await idsFor({ ...near, sort, q: 'common' }),
      await idsFor({ ...near, sort }),
    );
  }
  // This prefix has too many completions to look listings up by.
  assert.equal(
    (await seller.get('/listings/facets', { q: 'gea' })).total,
    1051,
  );
});
