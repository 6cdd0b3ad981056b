import assert from 'node:assert/strict';
import { test } from 'node:test';
import { travel } from '../rules/geo.js';
import { connectSocket } from '../server/testing/socket.js';
import {
  appUnderTest,
  drawPhoto,
  expectAccessible,
  screenshot,
  TARIFA,
} from './support/index.js';

const app = appUnderTest({ DEMO: '0' });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const confirm = (page, name) =>
  button(page.getByTestId('confirm-dialog'), name).click();
const answered = (page, method, path) =>
  page.waitForResponse(
    reply => reply.request().method() === method && reply.url().includes(path),
  );

// Each test has a place of its own.
const spot = (name, lat) => ({ name, lat, lng: -16 });

test('check 10: a blocked user cannot message, and no longer sees the listings', async () => {
  const ana = await app.server.signUp({ displayName: 'Ana' });
  const ben = await app.server.signUp({ displayName: 'Ben' });
  await ana.publish({ title: 'Ana’s old kite' });
  const bens = await app.open({ user: ben, place: TARIFA });
  await shown(bens, 'Ana’s old kite').waitFor();

  const anas = await app.open({
    user: ana,
    place: TARIFA,
    path: `u/${ben.id}`,
  });
  await button(anas, 'More').click();
  await anas.getByRole('button', { name: 'Block' }).click();
  await confirm(anas, 'Block');
  await shown(anas, 'You blocked Ben').waitFor();

  await bens.goto(`${app.server.url}/app/u/${ana.id}`);
  await shown(bens, 'No gear listed').waitFor();
  await button(bens, 'Message').click();
  await shown(bens, 'You cannot contact this person.').waitFor();
  assert.deepEqual(await ana.getAll('/conversations'), []);
  await expectAccessible(bens);
  await button(bens, 'Back').click();
  await button(bens, 'Back').click();
  await shown(bens, 'No gear here yet').waitFor();
  assert.equal(await shown(bens, 'Ana’s old kite').count(), 0);

  await button(anas, 'Back').click();
  await anas.getByRole('tab', { name: 'Profile' }).click();
  await button(anas, 'More').click();
  await anas.getByRole('button', { name: 'Blocked users' }).click();
  await button(anas, 'Unblock Ben').waitFor();
  await expectAccessible(anas);
  await button(anas, 'Unblock Ben').click();
  await shown(anas, 'You have blocked nobody').waitFor();
  await bens.reload();
  await shown(bens, 'Ana’s old kite').waitFor();
});

test('the directory leads from the Feed to a school’s page', async () => {
  const place = spot('Dakhla', 23.7);
  const school = await app.server.signUp({
    displayName: 'École du Lagon',
    kind: 'school',
    homeSpot: { name: 'Lagoon', ...travel(place, 8, 0) },
    website: 'example.com',
    phone: '+212 600 123 456',
    showPhone: true,
  });
  await school.publish({ title: 'School kite', location: place });
  await school.publish({
    title: 'School board',
    category: 'board',
    location: place,
  });
  const rider = await app.server.signUp({ displayName: 'Yassine' });
  await rider.publish({ location: place });

  const page = await app.open({ place });
  await button(page, 'People').click();
  const rows = page.getByTestId('person-card');
  await rows.nth(1).waitFor();
  const [first, second] = await rows.allInnerTexts();
  assert.match(first, /Yassine.*<1 km.*1 kite/s);
  assert.match(second, /École du Lagon.*Lagoon · 8 km.*1 kite.*1 board/s);
  await expectAccessible(page);
  await screenshot(page, 'people');

  await choose(page, 'Shops');
  await button(page, 'Show everyone').click();
  await field(page, 'Search by name').fill('ecole');
  await shown(page, 'Yassine').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: /^École du Lagon/ }).click();
  await shown(page, 'School kite').waitFor();
  await page.getByRole('checkbox', { name: 'Boards (1)' }).click();
  await page
    .getByRole('button', { name: /School kite/ })
    .waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: /School board/ }).waitFor();
  await expectAccessible(page);
  await screenshot(page, 'school');

  await choose(page, 'About');
  await page.getByLabel('Map of the base in Lagoon').waitFor();
  await shown(page, 'example.com').waitFor();
  await expectAccessible(page);
  assert.equal(await button(page, 'Call').count(), 0);
  await button(page, 'Back').click();
  await button(page, 'Show schools and shops on the map').click();
  await page.waitForURL(/map\?layer=people/);
});

test('a visitor follows through sign-in, and is later shown what is new', async () => {
  const place = spot('Nouakchott', 18);
  const shop = await app.server.signUp({
    displayName: 'Wind Shop',
    kind: 'shop',
    homeSpot: place,
  });
  const cleo = await app.server.signUp({ displayName: 'Cleo' });
  const page = await app.open({ place, path: 'people' });
  await button(page, 'Follow Wind Shop').click();
  await field(page, 'E-mail').fill(cleo.email);
  await button(page, 'Send code').click();
  const followed = answered(page, 'PUT', '/follows/');
  await page.getByLabel('Six-digit code').fill('000000');
  await followed;
  await button(page, 'Following Wind Shop').waitFor();

  await shop.publish({
    title: 'Wing from far away',
    location: spot('Iceland', 64),
  });
  await page.reload();
  await page.getByRole('tab', { name: 'Profile, 1 new' }).click();
  await choose(page, 'Following');
  await shown(page, 'New from Wind Shop').waitFor();
  await page.getByRole('tab', { name: 'Profile', exact: true }).waitFor();
  await expectAccessible(page);

  const shops = await app.open({ user: shop, place, path: 'profile' });
  await shops.getByRole('button', { name: /1\s*Follower$/ }).click();
  await button(shops, 'Follow Cleo').waitFor();
  await expectAccessible(shops);
  await button(shops, 'Back').click();
  await choose(shops, 'Following');
  await button(shops, 'Find people').click();
  await field(shops, 'Search by name').waitFor();
  await shops.getByRole('tab', { name: 'Profile' }).click();
  await choose(shops, 'Saved');
  await button(shops, 'Find gear').click();
  await button(shops, 'People').waitFor();
});

test('Save shows at once, rolls back when refused, and marks a drop in price', async () => {
  const place = spot('Sal', 16);
  const [seller, buyer] = [
    await app.server.signUp(),
    await app.server.signUp(),
  ];
  const { id } = await seller.publish({ location: place });
  const page = await app.open({ user: buyer, place, path: `l/${id}` });

  let hold;
  const held = new Promise(resolve => (hold = resolve));
  await page.route(`**/saves/${id}`, hold, { times: 1 });
  await button(page, 'Save').click();
  await button(page, 'Saved').waitFor();
  await seller.patch(`/listings/${id}`, { status: 'paused' });
  await (await held).continue();
  await shown(page, 'This is not here, or no longer.').waitFor();
  await button(page, 'Save').waitFor();

  await seller.patch(`/listings/${id}`, { status: 'active', price: 60000 });
  await page.reload();
  await Promise.all([
    answered(page, 'PUT', '/saves/'),
    button(page, 'Save').click(),
  ]);
  await seller.patch(`/listings/${id}`, { price: 45000 });
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await choose(page, 'Saved');
  await shown(page, 'Price drop, was €600').waitFor();
  await expectAccessible(page);

  await seller.patch(`/listings/${id}`, { status: 'sold' });
  await page.getByRole('tab', { name: 'Feed' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByTestId('listing-card').getByText('Sold').waitFor();
});

test('Edit profile keeps what was typed, and asks before a base is public', async () => {
  const dana = await app.server.signUp({
    displayName: 'Dana',
    homeSpot: spot('Goree', 14),
  });
  const page = await app.open({ user: dana, place: TARIFA, path: 'profile' });
  await button(page, 'Edit profile').click();
  await field(page, 'Bio').fill('Lessons all year');
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');

  await button(page, 'Add a photo').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose from library' }).click(),
  ]);
  await chooser.setFiles({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPhoto(),
  });
  await button(page, 'Change photo').waitFor();
  await choose(page, 'School');
  await field(page, 'Phone number').fill('+221 77 123 45 67');
  await page.getByRole('switch', { name: 'Show my number' }).click();
  await field(page, 'Website').fill('ftp://example.com');
  await button(page, 'Save changes').click();
  await shown(page, 'Some details need another look.').waitFor();
  await expectAccessible(page);
  await field(page, 'Website').fill('example.com');
  await button(page, 'Save changes').click();
  await confirm(page, 'Make it public');

  await button(page, 'Edit profile').waitFor();
  await shown(page, /School · No ratings yet/).waitFor();
  await shown(page, 'Contact: messages · phone · website').waitFor();
  await expectAccessible(page);
  const { kind, bio, phone, website, avatarUrl } = await dana.get(
    `/users/${dana.id}`,
  );
  assert.deepEqual(
    [kind, bio, phone, website],
    ['school', 'Lessons all year', '+221 77 123 45 67', 'https://example.com'],
  );
  assert.equal((await dana.call('GET', avatarUrl)).status, 200);

  await button(page, 'Edit profile').click();
  await field(page, 'Bio').fill('Never mind');
  await button(page, 'Back').click();
  await confirm(page, 'Discard');
  await button(page, 'Edit profile').waitFor();
  assert.equal((await dana.get('/me')).bio, 'Lessons all year');
});

test('a buyer rates from the profile, and the seller’s page shows it', async () => {
  const place = spot('Bissau', 11);
  const seller = await app.server.signUp({ displayName: 'Emre' });
  const buyer = await app.server.signUp({ displayName: 'Fay' });
  const { id } = await seller.publish({ location: place });
  const conversation = await buyer.post('/conversations', { listingId: id });
  const socket = await connectSocket(app.server, buyer);
  await socket.send({ conversationId: conversation.id, text: 'I take it' });
  await seller.patch(`/listings/${id}`, { status: 'sold', buyerId: buyer.id });

  const page = await app.open({ user: buyer, place, path: 'profile' });
  await button(page, 'Rate').click();
  await button(page, 'Send rating').click();
  await shown(page, 'Choose 1 to 5 stars.').waitFor();
  await choose(page, '4 stars');
  await field(page, 'Note').fill('As described');
  await expectAccessible(page);
  await button(page, 'Send rating').click();
  await shown(page, 'Thanks for your rating').waitFor();

  const sellers = await app.open({ user: seller, place, path: `l/${id}` });
  await shown(sellers, 'How was your deal with Fay?').waitFor();
  await sellers.getByRole('button', { name: /Emre.*4\.0 \(1\)/s }).click();
  await choose(sellers, 'Ratings');
  await shown(sellers, 'As described').waitFor();
  await expectAccessible(sellers);

  await sellers.goto(`${app.server.url}/app/profile`);
  await button(sellers, 'More').click();
  await button(sellers, 'Your ratings').click();
  await shown(sellers, 'As described').waitFor();
});

test('offline, a row of the directory still leads to the school and to a first message', async () => {
  const place = spot('Conakry', 9);
  const school = await app.server.signUp({
    displayName: 'Bay School',
    kind: 'school',
    homeSpot: place,
  });
  await school.publish({ location: place });
  const page = await app.open({
    user: await app.server.signUp(),
    place,
    path: 'people',
  });
  await shown(page, '1 kite').waitFor();
  await page.context().setOffline(true);

  await shown(page, '1 kite').click();
  await button(page, 'Message').click();
  await page.getByRole('button', { name: 'General question' }).click();
  await field(page, 'Write a message').fill('Lessons tomorrow?');
  await button(page, 'Send').click();
  await page.context().setOffline(false);
  await page.getByRole('img', { name: 'Sent', exact: true }).waitFor();
  const [{ lastMessagePreview }] = await school.getAll('/conversations');
  assert.equal(lastMessagePreview, 'Lessons tomorrow?');
});

test('a profile that is gone leads to the directory', async () => {
  const page = await app.open({ place: TARIFA, path: 'u/999999' });
  await shown(page, 'This profile is not available').waitFor();
  await expectAccessible(page);
  await button(page, 'Find people').click();
  await field(page, 'Search by name').waitFor();
});

test('a visitor is asked to sign in on every page of an account', async () => {
  for (const path of [
    'messages',
    'messages/1',
    'profile',
    'profile/edit',
    'profile/followers',
    'profile/blocked',
  ]) {
    const page = await app.open({ place: TARIFA, path, dark: true });
    await button(page, 'Sign in').waitFor();
    await expectAccessible(page);
    await page.close();
  }
});

test('on a small phone a long bio is folded, and the buttons stay in one row in view', async () => {
  const school = await app.server.signUp({
    kind: 'school',
    homeSpot: spot('Freetown', 8),
    bio: 'We renew our kites every autumn. '.repeat(15),
    phone: '+232 76 123 456',
    showPhone: true,
    website: 'example.com',
  });
  const viewport = { width: 320, height: 568 };
  const page = await app.open({
    user: await app.server.signUp(),
    path: `u/${school.id}`,
    viewport,
  });
  const topOf = async name => (await button(page, name).boundingBox()).y;
  assert.ok((await topOf('Call')) < viewport.height - 44);
  assert.equal(await button(page, 'Website').count(), 0);
  const folded = await topOf('Message');
  await button(page, 'Read more').click();
  await button(page, 'Read more').waitFor({ state: 'detached' });
  assert.ok((await topOf('Message')) > folded);
});
