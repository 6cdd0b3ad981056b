import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { travel } from '../../rules/geo.js';
import { DAY, HOUR } from '../../rules/limits.js';
import { convert } from '../../rules/money/convert.js';
import { TARIFA } from '../testing/client.js';
import { startServer } from '../testing/harness.js';
import { openMailbox } from '../testing/mailbox.js';

let server, mailbox, buyer, seller;
const away = km => ({ name: 'Inland', ...travel(TARIFA, km, 0) });
const titlesOf = items => items.map(item => item.title).sort();
const matchesOf = (client, listing) =>
  client.getAll(`/listings/${listing.id}/matches`);
const want = fields =>
  buyer.publish({ type: 'wanted', title: 'Wanted kite', ...fields });

async function wait(ms) {
  await server.runJobs();
  server.clock.advance(ms);
  await server.runJobs();
}

beforeEach(async () => {
  mailbox = await openMailbox();
  server = await startServer({
    SMTP_URL: mailbox.url,
    MAX_POSTS_PER_DAY: '200',
    MAX_ACTIVE_LISTINGS: '200',
  });
  [buyer, seller] = await Promise.all([server.signUp(), server.signUp()]);
  await server.runJobs();
});
afterEach(() => Promise.all([server.close(), mailbox.close()]));

test('an offer fits by category, radius, budget, brand and size, seen from either side', async () => {
  const wanted = await want({
    price: 80000,
    brand: 'duotone',
    size: '9m',
    radius: 50,
  });
  const inPounds = euroCents => ({
    currency: 'GBP',
    price: convert(euroCents, 'EUR', 'GBP', server.ctx.rates),
  });
  const offers = {
    'fits at the budget': { price: 80000 },
    'fits in pounds': inPounds(79000),
    'fits a near size': { size: '10 qm' },
    'fits under its old name': { brand: 'North', model: 'Rebel' },
    'fits at the edge': { location: away(49.9) },
    'too dear': { price: 80001 },
    'too dear in pounds': inPounds(81000),
    'too far': { location: away(50.1) },
    'too big': { size: '12' },
    'no size': { size: null },
    'another brand': { brand: 'North', model: 'Orbit' },
    'another category': { category: 'wing' },
  };
  for (const [title, fields] of Object.entries(offers)) {
    const offer = await seller.publish({
      title,
      brand: 'Duotone',
      size: '9',
      ...fields,
    });
    assert.equal(
      (await matchesOf(seller, offer)).length,
      title.startsWith('fits') ? 1 : 0,
      title,
    );
  }
  await buyer.publish({ title: 'own gear', brand: 'Duotone', size: '9' });
  const expected = Object.keys(offers).filter(title =>
    title.startsWith('fits'),
  );
  assert.deepEqual(titlesOf(await matchesOf(buyer, wanted)), expected.sort());

  await seller.put(`/blocks/${buyer.id}`);
  assert.deepEqual(await matchesOf(buyer, wanted), []);
  assert.deepEqual(await matchesOf(server.visitor, wanted), []);
});

test('matches page without gaps past offers that do not fit', async () => {
  const wanted = await want({ category: 'harness', size: 'M' });
  server.clock.hold();
  for (let number = 0; number < 135; number++) {
    await seller.publish({
      category: 'harness',
      size: ['S', 'medium', 'L'][number % 3],
    });
  }
  const matches = await matchesOf(buyer, wanted);
  assert.equal(new Set(matches.map(match => match.id)).size, 45);
  assert.equal(matches.length, 45);
});

test('a new fit is told once, in the app and in at most one mail a day', async () => {
  const wanted = await want({ price: 70000 });
  const offer = await seller.publish({ title: 'First kite' });
  const dear = await seller.publish({ title: 'Second kite', price: 90000 });
  await wait(HOUR);
  assert.deepEqual(await buyer.get('/me/matches/unseen'), { total: 1 });
  const [notice] = await buyer.getAll('/me/matches');
  assert.deepEqual(
    [notice.id, notice.isNew, notice.wanted.id],
    [offer.id, true, wanted.id],
  );
  const [mail] = mailbox.to(buyer.email);
  assert.match(
    mail.text,
    new RegExp(
      `First kite · €600 · Tarifa\\n.*/l/${offer.id}\\n[^]*/unsubscribe\\?`,
    ),
  );

  await buyer.post('/me/matches/seen');
  await seller.patch(`/listings/${offer.id}`, { price: 50000 });
  await seller.patch(`/listings/${dear.id}`, { price: 65000 });
  await wait(2 * HOUR);
  assert.deepEqual(await buyer.get('/me/matches/unseen'), { total: 1 });
  assert.equal(mailbox.to(buyer.email).length, 1);

  await wait(DAY);
  await wait(DAY);
  const [, second, ...rest] = mailbox.to(buyer.email);
  assert.ok(
    second.text.includes('Second kite') && !second.text.includes('First kite'),
  );
  assert.deepEqual(rest, []);
});

test('the mail carries followed gear and expired listings, and only what still holds', async () => {
  await buyer.put(`/follows/${seller.id}`);
  await seller.publish({ title: 'Stays for sale' });
  const paused = await seller.publish({ title: 'Paused meanwhile' });
  await seller.patch(`/listings/${paused.id}`, { status: 'paused' });
  await wait(HOUR);
  const [{ text }] = mailbox.to(buyer.email);
  assert.match(text, /people you follow:\n- Stays for sale/);
  assert.ok(!text.includes('Paused'));

  await wait(60 * DAY);
  await wait(HOUR);
  assert.match(
    mailbox.to(seller.email)[0].text,
    /have expired.*\n- Stays for sale/,
  );
});

test('each kind of news obeys its switch', async () => {
  await buyer.patch('/me', {
    notifications: { matches: false, following: false, expired: false },
  });
  await buyer.put(`/follows/${seller.id}`);
  await want();
  await seller.publish();
  await wait(HOUR);
  assert.deepEqual(await buyer.get('/me/matches/unseen'), { total: 1 });
  await wait(60 * DAY);
  await wait(HOUR);
  assert.deepEqual(mailbox.to(buyer.email), []);
});
