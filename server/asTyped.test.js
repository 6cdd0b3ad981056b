import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeRequestSchema } from '../rules/schemas/account.js';
import { ana, ben, server } from './testing/twoRiders.js';

const problemsOf = async (...request) =>
  (await ana.call(...request)).body.fields;

test('a pasted or widely typed address and code sign in to the same account', async () => {
  const { id } = await server.signUp({ email: 'cleo@test.example' });
  for (const [email, code] of [
    [' Cleo@Test.Example\r\n', '000 000'],
    ['\u200bcleo@test.example\u00a0', '\u202a000\u2011000\u202c'],
    ['ｃｌｅｏ＠ｔｅｓｔ．ｅｘａｍｐｌｅ', '００００００'],
  ]) {
    const { user } = await server.visitor.post('/auth/code/verify', {
      email,
      code,
    });
    assert.equal(user.id, id);
  }
});

test('an overlong address is refused before any pattern is tried on it', () => {
  const { error } = codeRequestSchema.safeParse({ email: '@'.repeat(300) });
  assert.deepEqual(
    error.issues.map(issue => issue.code),
    ['too_big'],
  );
});

test('a number copied from a contacts app is kept plain', async () => {
  const phone = '\u202a+34\u00a0600\u2011123\u2011456\u202c';
  assert.equal((await ana.patch('/me', { phone })).phone, '+34 600-123-456');
});

test('text that shows nothing counts as empty, and other text is kept as typed', async () => {
  const unseen = '\u200b \u2060\u3164\u200b\u200b';
  assert.ok(
    (await problemsOf('PATCH', '/me', { displayName: unseen })).displayName,
  );
  await assert.rejects(ana.publish({ title: unseen }), /400.*"title"/);
  const description = '🏄\u200d♀️ first line\nمی\u200cروم';
  const listing = await ana.publish({
    brand: unseen,
    description: ` ${description}\n`,
  });
  assert.deepEqual([listing.brand, listing.description], [null, description]);
});

test('a title or name pasted over several lines becomes one line', async () => {
  const { title } = await ana.publish({ title: 'Evo\t9 m²\r\nwith bar' });
  assert.equal(title, 'Evo 9 m² with bar');
  const user = await ana.patch('/me', { displayName: 'Ana\nRuiz' });
  assert.equal(user.displayName, 'Ana Ruiz');
});

test('colour codes and other control characters are dropped from pasted text', async () => {
  const listing = await ana.publish({
    title: '\x1b[1;31mEvo\x1b[0m 9\x07 m²\x85with bar \x7f',
    description: 'Two\tbags\r\nOne\x08 pump',
  });
  assert.equal(listing.title, 'Evo 9 m² with bar');
  assert.equal(listing.description, 'Two\tbags\r\nOne pump');
  await assert.rejects(
    ana.publish({ title: '\x07'.repeat(9) }),
    /400.*"title"/,
  );
});

test('a query takes a decimal comma, and names what it cannot read', async () => {
  const { id } = await ben.publish({ category: 'wing', size: '4,5m' });
  for (const size of ['4.5', '4,5', ' 4,50 ', '+4.5']) {
    const query = {
      category: 'wing',
      sizeMin: size,
      sizeMax: size,
      lat: '36,01',
      lng: '-5,6',
    };
    const { items } = await ana.get('/listings', query);
    assert.deepEqual(
      items.map(item => item.id),
      [id],
    );
  }
  for (const size of ['1,500', '1.500,5', '0x10', '', '4,']) {
    const { sizeMin } = await problemsOf('GET', `/listings?sizeMin=${size}`);
    assert.match(sizeMin, /thousands separator/);
  }
});

test('spellings of one search find the same gear', async () => {
  const { id } = await ben.publish({
    title: 'Großer Kite aus Klitmøller, Cafe\u0301',
  });
  for (const q of [
    'großer café',
    ' GROSSER\u00a0CAFE ',
    'klitmoller\tcafe\u0301',
    'ｃａｆｅ',
  ]) {
    const { items } = await ana.get('/listings', { q });
    assert.deepEqual(
      items.map(item => item.id),
      [id],
      q,
    );
  }
});
