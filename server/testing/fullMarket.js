import assert from 'node:assert/strict';
import { HOUR } from '../../rules/limits.js';
import { userOfIdentity } from '../accounts/socialIdentities.js';
import { spend } from '../db/rateLimit.js';
import { drawPhoto, on, TARIFA } from './client.js';
import { buildScene } from './scene.js';
import { say } from './socket.js';

const AWKWARD_TEXT = `Größe 9 m² 🪁 "quoted" it's \\ null\n{1,2}`;

/** Puts a row into every table of a local-mode server. Returns the scene, and the `time` at its end. */
export async function fillMarket(server) {
  const { ctx, clock } = server;
  const scene = await buildScene(server, clock.advance);
  const { owner, buyer, visitor } = scene.people;
  await server.runJobs();
  clock.advance(HOUR);
  await server.runJobs();

  const photo = await owner.upload(await drawPhoto({ background: '#c33' }));
  await owner.publish({
    title: 'Duotone Evo',
    description: AWKWARD_TEXT,
    photos: [photo],
  });
  await owner.upload(await drawPhoto({ background: '#3c3' }));
  await say(server, buyer, scene.names.chat, AWKWARD_TEXT);
  // One name is folded for search and one is still waiting.
  await visitor.get('/users', { ...TARIFA, name: undefined, q: 'test' });
  await buyer.patch('/me', { displayName: 'José Müller' });
  await buyer.post('/usage', {
    installId: 'ab'.repeat(16),
    name: 'link_shared',
  });
  await visitor.post('/auth/code/request', { email: 'waiting@test.example' });
  await userOfIdentity(
    ctx,
    { provider: 'apple', subject: 'sub-1', email: buyer.email },
    'en',
  );
  await spend(
    { ...ctx, config: { limitsRates: true } },
    { name: 'test', max: 5, window: HOUR },
    'subject',
  );
  await server.runJobs();
  // A call renews an access token that the hour has outlived.
  await scene.people.moderator.get('/me');
  return { ...scene, time: clock.now() };
}

/** The market's people, still signed in, as clients of another server. */
const peopleOn = (server, { people }) =>
  Object.fromEntries(
    Object.entries(people).map(([role, client]) => [role, on(server, client)]),
  );

/** What a server tells the market's people, photo bytes included. */
export async function answersOf(server, market) {
  const { names } = market;
  const { visitor, owner, buyer, moderator } = peopleOn(server, market);
  const centre = `lat=${TARIFA.lat}&lng=${TARIFA.lng}&radius=50`;
  const questions = [
    [visitor, `/listings?${centre}`],
    [visitor, `/listings?${centre}&q=duotone`],
    [visitor, `/listings/facets?${centre}`],
    [visitor, `/users?${centre}`],
    [visitor, `/users/${names.owner}`],
    [visitor, `/media/${names.photoKey}.jpg`],
    [visitor, `/media/${names.photoKey}.thumb.jpg`],
    [owner, '/me/listings'],
    [owner, '/me/blocks'],
    [buyer, '/me'],
    [buyer, '/me/saves'],
    [buyer, '/me/follows'],
    [buyer, '/conversations'],
    [buyer, `/conversations/${names.chat}/messages`],
    [buyer, `/messages/${names.message}/photo`],
    [moderator, '/moderation/log'],
  ];
  const answers = {};
  for (const [who, path] of questions) {
    answers[path] = await who.get(path);
  }
  return answers;
}

/** Checks that a copy of the market takes new accounts, listings and messages. */
export async function assertTakesWrites(server, market) {
  const { buyer } = peopleOn(server, market);
  const school = await server.signUp({
    kind: 'school',
    displayName: 'Écume',
    homeSpot: TARIFA,
  });
  const listing = await school.publish({ title: 'Ozone Enduro' });
  const chat = await buyer.post('/conversations', { listingId: listing.id });
  await say(server, buyer, chat.id, 'Still there?');
  await buyer.post(`/listings/${listing.id}/report`, { reason: 'scam' });

  const near = { lat: TARIFA.lat, lng: TARIFA.lng };
  const idsOf = async (path, q) =>
    (await server.visitor.getAll(path, { ...near, q })).map(item => item.id);
  assert.deepEqual(await idsOf('/listings', 'enduro'), [listing.id]);
  assert.deepEqual(await idsOf('/users', 'ecume'), [school.id]);
  assert.equal((await school.get('/conversations/unread')).total, 1);
}
