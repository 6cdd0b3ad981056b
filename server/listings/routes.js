import { z } from 'zod';
import {
  checkCentre,
  idParams,
  optionalCentre,
  pageQuery,
} from '../../rules/schemas/fields.js';
import {
  listingChangeSchema,
  listingSchema,
} from '../../rules/schemas/listing.js';
import { announceListingChange } from '../chat/listingNews.js';
import { isoTime } from '../db/values.js';
import { activeLeft, dailyAllowance } from './allowance.js';
import { changeListing, renewAll } from './change.js';
import { countOwnListings, OWN_STATES, ownListings } from './ownListings.js';
import { presentListing } from './presentListing.js';
import { publishListing } from './publish.js';
import { findListing, openListing } from './visibility.js';

export default async function listingRoutes(app, { ctx }) {
  const presentOwn = async (id, viewerId) =>
    presentListing(ctx, await findListing(ctx, id), { viewerId });

  app.post(
    '/listings',
    {
      schema: {
        summary: 'Publish a listing',
        body: listingSchema(ctx.clock.now),
      },
    },
    async ({ userId, body }, reply) => {
      const { id, isNew } = await publishListing(ctx, userId, body);
      return reply.code(isNew ? 201 : 200).send(await presentOwn(id, userId));
    },
  );

  app.get(
    '/listings/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'One listing; with a centre, also its distance',
        params: idParams,
        querystring: z.object(optionalCentre).superRefine(checkCentre),
      },
    },
    async ({ userId, params, query }) =>
      presentListing(ctx, await openListing(ctx, params.id, userId), {
        viewerId: userId,
        centre: query,
      }),
  );

  app.patch(
    '/listings/:id',
    {
      schema: {
        summary: 'Edit, pause, resume, renew or sell a listing',
        params: idParams,
        body: listingChangeSchema,
      },
    },
    async ({ userId, params, body }) => {
      await changeListing(ctx, userId, params.id, body);
      await announceListingChange(ctx, userId, params.id);
      return presentOwn(params.id, userId);
    },
  );

  app.delete(
    '/listings/:id',
    { schema: { summary: 'Delete a listing', params: idParams } },
    async ({ userId, params }) => {
      await changeListing(ctx, userId, params.id, { status: 'deleted' });
      await announceListingChange(ctx, userId, params.id);
      return presentOwn(params.id, userId);
    },
  );

  app.get(
    '/me/listings',
    {
      schema: {
        summary: 'Own listings, newest first',
        querystring: pageQuery.extend({
          status: z.enum(OWN_STATES).optional(),
        }),
      },
    },
    ({ userId, query }) => ownListings(ctx, userId, query),
  );

  app.get(
    '/me/listings/summary',
    {
      schema: {
        summary: 'Own listings by state, and what the posting limits leave',
      },
    },
    async ({ userId }) => {
      const { postsLeft, retryAt } = await dailyAllowance(ctx, userId);
      return {
        counts: await countOwnListings(ctx, userId),
        postsLeft,
        retryAt: isoTime(retryAt),
        activeLeft: await activeLeft(ctx, userId),
      };
    },
  );

  app.post(
    '/me/listings/renew',
    { schema: { summary: 'Renew all expired listings' } },
    ({ userId }) => renewAll(ctx, userId),
  );
}
