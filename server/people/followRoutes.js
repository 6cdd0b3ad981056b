import { idParams, pageQuery } from '../../rules/schemas/fields.js';
import {
  centredPageQuery,
  MAX_FOLLOWS,
  seenSchema,
} from '../../rules/schemas/people.js';
import { countNewGear, followedListings } from '../listings/following.js';
import {
  follow,
  followedPeople,
  followers,
  idsFollowedBy,
  markSeen,
  unfollow,
} from './follows.js';

export default async function followRoutes(app, { ctx }) {
  app.put(
    '/follows/:id',
    {
      schema: {
        summary: `Follow a person (at most ${MAX_FOLLOWS})`,
        params: idParams,
      },
    },
    async ({ userId, params }, reply) => {
      await follow(ctx, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/follows/:id',
    { schema: { summary: 'Stop following a person', params: idParams } },
    async ({ userId, params }, reply) => {
      await unfollow(ctx, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/follows',
    { schema: { summary: 'Whom the caller follows', querystring: pageQuery } },
    ({ userId, query }) => followedPeople(ctx, userId, query),
  );

  app.get(
    '/me/follows/ids',
    { schema: { summary: 'The ids of all followed people' } },
    async ({ userId }) => ({
      ids: (await idsFollowedBy(ctx, userId)).map(String),
    }),
  );

  app.get(
    '/me/followers',
    { schema: { summary: 'Who follows the caller', querystring: pageQuery } },
    ({ userId, query }) => followers(ctx, userId, query),
  );

  app.get(
    '/me/follows/listings',
    {
      schema: {
        summary: 'The newest gear of followed people, wherever it is',
        querystring: centredPageQuery,
      },
    },
    ({ userId, query }) => followedListings(ctx, userId, query),
  );

  app.get(
    '/me/follows/new',
    { schema: { summary: 'How much of that gear is new to the caller' } },
    async ({ userId }) => ({ count: await countNewGear(ctx, userId) }),
  );

  app.post(
    '/me/follows/seen',
    {
      schema: {
        summary: 'Mark the gear published up to a time as seen',
        body: seenSchema,
      },
    },
    async ({ userId, body }) => {
      await markSeen(ctx, userId, Date.parse(body.until));
      return { count: await countNewGear(ctx, userId) };
    },
  );
}
