import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LISTING_LIFETIME } from '../../rules/limits.js';
import { DEMO_MODERATOR } from '../config.js';
import { createClient, signUp } from './client.js';
import { say } from './socket.js';

const SHOP_PHONE = '+34 611 987 654';

/** A rider whose private facts are unlike anyone else's. They are listed in `secrets`. */
async function riderAt(server, index, email = `${randomUUID()}@test.example`) {
  const at = offset => ({
    name: 'Tarifa',
    lat: Number(`36.01${index}${offset}7913`),
    lng: Number(`-5.60${index}${offset}4287`),
  });
  const [homeSpot, spot] = [at(1), at(2)];
  const phone = `+34 600 123 45${index}`;
  const rider = await signUp(server, { email, homeSpot, phone });
  const points = [homeSpot.lat, homeSpot.lng, spot.lat, spot.lng];
  return Object.assign(rider, {
    spot,
    secrets: [email, phone, ...points.map(String)],
  });
}

async function gatherPeople(server) {
  const people = { visitor: createClient(server) };
  const roles = ['suspended', 'blocked', 'stranger', 'buyer', 'owner'];
  for (const [index, role] of roles.entries()) {
    people[role] = await riderAt(server, index);
  }
  people.moderator = await riderAt(server, roles.length, DEMO_MODERATOR);
  people.shop = await signUp(server, {
    kind: 'shop',
    homeSpot: { name: 'Tarifa', lat: 36.02, lng: -5.61 },
    phone: SHOP_PHONE,
    showPhone: true,
  });
  return people;
}

/**
 * A small market on a local-mode server: `people` by role, and the `names` that
 * the access table writes in braces. The owner has gear in every state and has
 * blocked one person; the buyer follows the owner, wrote to them and bought.
 */
export async function buildScene(server, advanceClock) {
  const people = await gatherPeople(server);
  const { owner, buyer, blocked, suspended, moderator, shop } = people;
  const publish = async (user, fields) =>
    (await user.publish({ location: user.spot, ...fields })).id;
  const talk = async (user, subject) =>
    (await user.post('/conversations', subject)).id;
  const sendPhoto = async (user, conversation) =>
    say(server, user, conversation, { photoKey: (await user.upload()).key });
  const decide = (action, targetType, targetId) =>
    moderator.post('/moderation/decisions', { action, targetType, targetId });

  const names = { expired: await publish(owner) };
  await advanceClock(LISTING_LIFETIME);
  await buyer.put(`/follows/${owner.id}`);
  await publish(buyer, { type: 'wanted' });
  names.wanted = await publish(owner, { type: 'wanted' });
  names.ofSuspended = await publish(suspended);
  for (const state of ['active', 'paused', 'sold', 'hidden', 'deleted']) {
    names[state] = await publish(owner);
  }

  await buyer.put(`/saves/${names.active}`);
  await talk(buyer, { listingId: names.paused });
  names.blockedChat = await talk(blocked, { listingId: names.active });
  names.chat = await talk(buyer, { listingId: names.sold });
  names.message = (await sendPhoto(owner, names.chat)).id;
  names.reportedMessage = (await sendPhoto(owner, names.chat)).id;
  names.chatPhotoKey = (await buyer.upload()).key;
  await say(server, buyer, names.chat, { photoKey: names.chatPhotoKey });
  await buyer.post(`/messages/${names.reportedMessage}/report`, {
    reason: 'offensive',
  });
  await buyer.post(`/listings/${names.hidden}/report`, { reason: 'scam' });

  await owner.patch(`/listings/${names.paused}`, { status: 'paused' });
  await owner.patch(`/listings/${names.sold}`, {
    status: 'sold',
    buyerId: buyer.id,
  });
  await buyer.post(`/listings/${names.sold}/ratings`, { stars: 5 });
  await owner.delete(`/listings/${names.deleted}`);
  await owner.put(`/blocks/${blocked.id}`);
  await decide('hide', 'listing', names.hidden);
  await decide('suspend', 'user', suspended.id);

  return {
    people,
    shopPhone: SHOP_PHONE,
    names: {
      ...names,
      screen: 'messages',
      asset: 'app.js',
      consoleFile: 'main.js',
      owner: owner.id,
      shop: shop.id,
      suspended: suspended.id,
      suspendedEmail: suspended.email,
      photoKey: (await owner.photo).key,
      refreshToken: shop.refreshToken,
      suspendedRefreshToken: suspended.refreshToken,
    },
  };
}

/** `value` with every "{name}" in its strings replaced from the scene. */
export const fillIn = (value, { names }) =>
  JSON.parse(JSON.stringify(value).replace(/\{(\w+)\}/g, (_, n) => names[n]));

/** Puts the least that can be served as the web app into `folder`. */
export async function writeWebApp(folder) {
  await mkdir(join(folder, 'assets'), { recursive: true });
  await writeFile(join(folder, 'index.html'), '<!doctype html>');
  await writeFile(join(folder, 'serviceWorker.js'), '// The worker');
  await writeFile(join(folder, 'assets/app.js'), '// The app');
}
