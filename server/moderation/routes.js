import { z } from 'zod';
import { idParams, pageQuery } from '../../rules/schemas/fields.js';
import {
  decisionSchema,
  REPORT_TARGETS,
  reportSchema,
} from '../../rules/schemas/report.js';
import { summariseUsage } from '../accounts/usage.js';
import { openListing } from '../listings/visibility.js';
import { languageOf, translatorFor } from '../translate.js';
import { AUTHOR_ACTIONS } from '../workflows/suspend.js';
import { CASE_VIEWS, listCases } from './cases.js';
import consoleRoutes from './consoleRoutes.js';
import { decide, REPORT_ACTIONS } from './decisions.js';
import { readLog } from './log.js';
import { explainHiding, fileReport } from './reports.js';

const ACTIONS = { ...REPORT_ACTIONS, ...AUTHOR_ACTIONS };

const forModerators = schema => ({ config: { access: 'moderator' }, schema });

export default async function moderationRoutes(app, { ctx }) {
  app.register(consoleRoutes);

  for (const type of REPORT_TARGETS) {
    app.post(
      `/${type}s/:id/report`,
      {
        schema: {
          summary: `Report a ${type}`,
          params: idParams,
          body: reportSchema,
        },
      },
      async ({ userId, params, body }, reply) => {
        await fileReport(ctx, userId, { type, id: params.id }, body);
        return reply.code(204).send();
      },
    );
  }

  app.get(
    '/listings/:id/hiding',
    { schema: { summary: 'Why an own listing is hidden', params: idParams } },
    async ({ userId, params }) =>
      explainHiding(ctx, await openListing(ctx, params.id, userId), userId),
  );

  app.get(
    '/moderation/cases',
    forModerators({
      summary: 'Reported things, hidden listings or suspended users',
      querystring: pageQuery.extend({
        view: z.enum(CASE_VIEWS).default('open'),
      }),
    }),
    request =>
      listCases(ctx, request.query, translatorFor(languageOf(request))),
  );

  app.post(
    '/moderation/decisions',
    forModerators({
      summary: 'Hide, restore, dismiss, or suspend or reinstate the author',
      body: decisionSchema,
    }),
    async ({ userId, body }, reply) => {
      await decide(ctx, userId, body, ACTIONS[body.action]);
      return reply.code(204).send();
    },
  );

  app.get(
    '/moderation/log',
    forModerators({ summary: 'Who did what', querystring: pageQuery }),
    ({ query }) => readLog(ctx, query),
  );

  app.get(
    '/moderation/usage',
    forModerators({ summary: 'Usage events, counted' }),
    async () => ({ items: await summariseUsage(ctx), nextCursor: null }),
  );
}
