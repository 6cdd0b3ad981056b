import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { connectSocket, say } from '../server/testing/socket.js';
import { appUnderTest, drawPhoto, expectAccessible } from './support/index.js';

const TITLE = 'Duotone Evo 9 m²';
const app = appUnderTest({ DEMO: '0' });

let ana;
let ben;
let listing;

beforeEach(async () => {
  ana = await app.server.signUp({ displayName: 'Ana' });
  ben = await app.server.signUp({ displayName: 'Ben' });
  listing = await ana.publish({ title: TITLE });
});

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const bubble = (page, hasText) =>
  page.getByTestId('message').filter({ hasText });
const mark = (page, name) => page.getByRole('img', { name, exact: true });
const ask = () => ben.post('/conversations', { listingId: listing.id });

async function send(page, text) {
  await page.getByLabel('Write a message').fill(text);
  await button(page, 'Send').click();
}

test('check 6: a first message gives the seller a conversation about that listing with 1 unread', async () => {
  const anas = await app.open({ user: ana, path: 'messages' });
  await anas.getByText('No messages yet').waitFor();
  const bens = await app.open({ user: ben, path: `l/${listing.id}` });
  await button(bens, 'Message').click();
  await button(bens, 'Still available?').click();
  await mark(bens, 'Sent').waitFor();

  const row = anas.getByTestId('conversation-row');
  for (const text of ['Ben', TITLE, 'Still available?', '1']) {
    await row.getByText(text, { exact: true }).waitFor();
  }
  await tab(anas, 'Messages, 1 new').waitFor();
  await expectAccessible(anas);

  await row.click();
  await anas.getByRole('button', { name: `${TITLE} €600` }).waitFor();
  await send(anas, 'Yes, <b>it is</b>');
  await bubble(bens, 'Yes, <b>it is</b>').waitFor();
  await expectAccessible(bens);
  await button(anas, 'Back').click();
  await tab(anas, 'Messages').waitFor();
});

test('check 7: an own listing has no Message button', async () => {
  const path = `l/${listing.id}`;
  const [anas, bens] = await Promise.all(
    [ana, ben].map(user => app.open({ user, path })),
  );
  await button(bens, 'Message').waitFor();
  await button(anas, 'Mark sold').waitFor();
  assert.equal(await button(anas, 'Message').count(), 0);
});

test('a visitor who taps Message signs in and arrives in the conversation', async () => {
  const page = await app.open({ path: `l/${listing.id}` });
  await button(page, 'Message').click();
  await page.getByLabel('E-mail').fill(ben.email);
  await button(page, 'Send code').click();
  await page.getByLabel('Six-digit code').fill('000000');
  await page.getByText('Say hello to Ana').waitFor();
});

test('Message on a profile offers its listings and a general question', async () => {
  const page = await app.open({ user: ben, path: `u/${ana.id}` });
  await button(page, 'Message').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByText(TITLE).waitFor();
  await expectAccessible(page);
  await sheet.getByText('General question').click();
  await page.getByLabel('Write a message').fill('Do you give lessons?');
  await page.keyboard.press('Enter');
  await mark(page, 'Sent').waitFor();
  const [conversation] = await ana.getAll('/conversations');
  assert.equal(conversation.listingId, null);
});

test('a photo reaches the other person and the sender’s second device', async () => {
  const path = `messages/${(await ask()).id}`;
  const [phone, ...others] = await Promise.all(
    [ben, ben, ana].map(user => app.open({ user, path })),
  );
  await button(phone, 'Send a photo').click();
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Choose from library').click();
  const buffer = await drawPhoto({ width: 400, height: 300 });
  await (
    await chooser
  ).setFiles({ name: 'kite.jpg', mimeType: 'image/jpeg', buffer });
  await button(phone, 'Send photo').click();

  for (const page of others) {
    await button(page, 'Open photo').click();
    const photo = page.getByRole('dialog').locator('img');
    const width = await photo.evaluate(async image => {
      await image.decode();
      return image.naturalWidth;
    });
    assert.equal(width, 400);
  }
});

test('what both write during an outage arrives afterwards', async () => {
  const { id } = await ask();
  const page = await app.open({ user: ben, path: `messages/${id}` });
  await send(page, 'Before');
  await mark(page, 'Sent').waitFor();
  await page.context().setOffline(true);
  await app.server.restart();
  await send(page, 'From the beach');
  await mark(page, 'Sending').waitFor();
  await say(app.server, ana, id, 'Meanwhile');

  await page.context().setOffline(false);
  await bubble(page, 'Meanwhile').waitFor();
  await mark(page, 'Sending').waitFor({ state: 'detached' });
  assert.deepEqual(
    (await ana.getAll(`/conversations/${id}/messages`)).map(({ text }) => text),
    ['From the beach', 'Meanwhile', 'Before'],
  );
});

test('a long thread opens at its end and scrolls back to its start', async () => {
  const { id: conversationId } = await ask();
  const socket = await connectSocket(app.server, ben);
  for (let number = 1; number <= 70; number += 1) {
    await socket.send({ conversationId, text: `Number ${number}.` });
  }
  const path = `messages/${conversationId}`;
  const page = await app.open({ user: ana, path });
  await bubble(page, 'Number 70.').waitFor();
  assert.equal(await bubble(page, 'Number 1.').count(), 0);
  const scrollBackTo = text =>
    page.waitForFunction(wanted => {
      const list = document.querySelector('[data-testid=messages]');
      list.scrollTop += 400;
      return list.textContent.includes(wanted);
    }, text);
  await page.route('**/messages?*', route => route.fulfill({ status: 503 }));
  await scrollBackTo('Try again');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await scrollBackTo('Number 1.');
  assert.equal(await page.getByText('Today').count(), 1);
});

test('on a weak signal Message opens at once, and typing goes on when the server answers', async () => {
  const page = await app.open({ user: ben, path: `l/${listing.id}` });
  let answer;
  const answered = new Promise(resolve => (answer = resolve));
  await page.route('**/conversations', async route => {
    await answered;
    await route.continue();
  });
  await button(page, 'Message').click();
  await send(page, 'First');
  await mark(page, 'Sending').waitFor();
  await expectAccessible(page);
  await page.getByLabel('Write a message').pressSequentially('Sec');

  answer();
  await page.waitForURL(/messages\/\d+$/);
  await page.keyboard.type('ond');
  await page.keyboard.press('Enter');
  await mark(page, 'Sent').nth(1).waitFor();
  const [{ id }] = await ana.getAll('/conversations');
  assert.deepEqual(
    (await ana.getAll(`/conversations/${id}/messages`)).map(({ text }) => text),
    ['Second', 'First'],
  );
});

test('a held message is copied, and unsent text is still there after a reload', async () => {
  const { id } = await ask();
  await say(app.server, ana, id, 'Calle Batalla 12');
  const page = await app.open({
    user: ben,
    path: `messages/${id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByLabel('Write a message').fill('On my way');
  await bubble(page, 'Calle').getByText('Calle').hover();
  await page.mouse.down();
  await button(page, 'Copy text').waitFor();
  await page.mouse.up();
  await expectAccessible(page);
  await button(page, 'Copy text').click();
  await page.getByText('Text copied').waitFor();
  assert.equal(
    await page.evaluate(() => navigator.clipboard.readText()),
    'Calle Batalla 12',
  );

  await page.reload();
  await bubble(page, 'Calle').waitFor();
  assert.equal(
    await page.getByLabel('Write a message').inputValue(),
    'On my way',
  );
});

test('a seller finds one buyer among several, and sells to them from the conversation', async () => {
  for (const displayName of ['Cleo', 'Dario', 'Emma']) {
    const buyer = await app.server.signUp({ displayName });
    const { id } = await buyer.post('/conversations', {
      listingId: listing.id,
    });
    await say(app.server, buyer, id, 'Still available?');
  }
  await say(app.server, ben, (await ask()).id, 'I take it');
  const board = await ben.publish({ title: 'Ben’s board' });
  const { id } = await ana.post('/conversations', { listingId: board.id });
  await say(app.server, ana, id, 'Any dents?');

  const page = await app.open({ user: ana, path: 'messages' });
  const rows = page.getByTestId('conversation-row');
  await page.getByRole('radio', { name: 'Selling' }).click();
  await rows.filter({ hasText: 'Any dents?' }).waitFor({ state: 'detached' });
  await expectAccessible(page);
  await rows.filter({ hasText: 'I take it' }).click();
  await button(page, 'Mark sold').click();
  await page.getByText('Sold to Ben?').waitFor();
  await button(page, 'Confirm sale').click();
  await page.getByText('How was your deal with Ben?').waitFor();
  await expectAccessible(page);
  assert.equal(
    (await ben.get(`/listings/${listing.id}/ratings/mine`)).canRate,
    true,
  );

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Unread' }).click();
  await rows.filter({ hasText: 'I take it' }).waitFor({ state: 'detached' });
  assert.equal(await rows.count(), 3);
});

test('someone else’s conversation leads to one’s own messages', async () => {
  const { id } = await ask();
  const page = await app.open({
    user: await app.server.signUp(),
    path: `messages/${id}`,
  });
  await button(page, 'Go to your messages').click();
  await page.getByText('No messages yet').waitFor();
  await expectAccessible(page);
});
