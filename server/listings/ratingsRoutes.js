import { idParams, pageQuery } from '../../rules/schemas/fields.js';
import { ratingSchema } from '../../rules/schemas/people.js';
import { openPerson } from '../people/profile.js';
import {
  describeDeal,
  pendingRatings,
  rateDeal,
  ratingsOf,
} from './ratings.js';

export default async function ratingsRoutes(app, { ctx }) {
  app.post(
    '/listings/:id/ratings',
    {
      schema: {
        summary: 'Rate the other party of a deal, once',
        params: idParams,
        body: ratingSchema,
      },
    },
    async ({ userId, params, body }) => {
      await rateDeal(ctx, userId, params.id, body);
      return describeDeal(ctx, userId, params.id);
    },
  );

  app.get(
    '/listings/:id/ratings/mine',
    {
      schema: {
        summary: 'Whether and whom the caller can rate for this listing',
        params: idParams,
      },
    },
    ({ userId, params }) => describeDeal(ctx, userId, params.id),
  );

  app.get(
    '/me/ratings/pending',
    { schema: { summary: 'Deals of the last 30 days that await a rating' } },
    ({ userId }) => pendingRatings(ctx, userId),
  );

  app.get(
    '/users/:id/ratings',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The ratings that a person got, newest first',
        params: idParams,
        querystring: pageQuery,
      },
    },
    async ({ userId, params, query }) => {
      const person = await openPerson(ctx, params.id, userId);
      return ratingsOf(ctx, person.id, userId, query);
    },
  );
}
