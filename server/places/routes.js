import { z } from 'zod';
import { TEXT_LENGTH } from '../../rules/limits.js';
import {
  bounds,
  checkCentre,
  latitude,
  longitude,
  optionalCentre,
  queryNumber,
  text,
} from '../../rules/schemas/fields.js';
import { languageOf } from '../translate.js';
import { inLanguage } from './countryNames.js';

const open = (summary, querystring) => ({
  config: { access: 'open' },
  schema: { summary, querystring },
});

export default async function placeRoutes(app, { ctx: { gazetteer } }) {
  app.get(
    '/places',
    open(
      'Search towns and kite spots, best first',
      z
        .object({ q: text(TEXT_LENGTH.query), ...optionalCentre })
        .superRefine(checkCentre),
    ),
    async request => {
      const { q, ...favoured } = request.query;
      const language = languageOf(request);
      return {
        items: gazetteer
          .search(q, favoured)
          .map(place => inLanguage(place, language)),
      };
    },
  );

  app.get(
    '/places/nearest',
    open(
      'The place nearest to a position',
      z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) }),
    ),
    async request =>
      inLanguage(gazetteer.nearest(request.query), languageOf(request)),
  );

  app.get(
    '/places/labels',
    open(
      'The main places within bounds, to label an outline map',
      z.object(bounds),
    ),
    async ({ query }) => ({ items: gazetteer.labels(query) }),
  );
}
