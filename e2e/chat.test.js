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
  await page.waitForFunction(() => {
    const list = document.querySelector('[data-testid=messages]');
    list.scrollTop += 400;
    return list.textContent.includes('Number 1.');
  });
  assert.equal(await page.getByText('Today').count(), 1);
});
