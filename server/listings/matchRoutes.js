import { idParams, pageQuery } from '../../rules/schemas/fields.js';
import { pageOfMatches } from './matches.js';
import {
  countUnseenNotices,
  listNotices,
  markNoticesSeen,
} from './matchNotices.js';
import { presentListingPage } from './presentListing.js';
import { openListing } from './visibility.js';

export default async function matchRoutes(app, { ctx }) {
  app.get(
    '/listings/:id/matches',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sell listings that fit a Wanted listing, and the reverse',
        params: idParams,
        querystring: pageQuery,
      },
    },
    async ({ userId, params, query }) => {
      const row = await openListing(ctx, params.id, userId);
      const page = await pageOfMatches(ctx, row, {
        viewerId: userId,
        cursor: query.cursor,
      });
      // Only the owner may measure from the exact point.
      const centre =
        userId === row.owner_id
          ? row
          : { lat: row.public_lat, lng: row.public_lng };
      return presentListingPage(ctx, page, { centre });
    },
  );

  app.get(
    '/me/matches',
    {
      schema: {
        summary: 'Gear that turned up for own Wanted listings',
        querystring: pageQuery,
      },
    },
    ({ userId, query }) => listNotices(ctx, userId, query.cursor),
  );

  app.get(
    '/me/matches/unseen',
    { schema: { summary: 'How much of that gear is new' } },
    async ({ userId }) => ({
      total: await countUnseenNotices(ctx, userId),
    }),
  );

  app.post(
    '/me/matches/seen',
    { schema: { summary: 'Mark that gear as seen' } },
    async ({ userId }, reply) => {
      await markNoticesSeen(ctx, userId);
      return reply.code(204).send();
    },
  );
}
