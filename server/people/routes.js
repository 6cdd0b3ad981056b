import { idParams } from '../../rules/schemas/fields.js';
import {
  centreQuery,
  personListingsQuery,
} from '../../rules/schemas/people.js';
import { countGearOf, listingsOfPerson } from '../listings/personListings.js';
import ratingsRoutes from '../listings/ratingsRoutes.js';
import savesRoutes from '../listings/savesRoutes.js';
import blockRoutes from './blockRoutes.js';
import directoryRoutes from './directoryRoutes.js';
import followRoutes from './followRoutes.js';
import { describePerson, openPerson } from './profile.js';

export default async function peopleRoutes(app, { ctx }) {
  app.register(directoryRoutes, { ctx });
  app.register(followRoutes, { ctx });
  app.register(blockRoutes, { ctx });
  app.register(savesRoutes, { ctx });
  app.register(ratingsRoutes, { ctx });

  app.get(
    '/users/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A public profile; with a centre, also the distance to a base',
        params: idParams,
        querystring: centreQuery,
      },
    },
    async ({ userId, params, query }) => {
      const person = await openPerson(ctx, params.id, userId);
      const view = { viewerId: userId, centre: query };
      return {
        ...(await describePerson(ctx, person, view)),
        ...(await countGearOf(ctx, person)),
      };
    },
  );

  app.get(
    '/users/:id/listings',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The active or sold gear of a person, newest first',
        params: idParams,
        querystring: personListingsQuery,
      },
    },
    async ({ userId, params, query }) =>
      listingsOfPerson(
        ctx,
        await openPerson(ctx, params.id, userId),
        userId,
        query,
      ),
  );
}
