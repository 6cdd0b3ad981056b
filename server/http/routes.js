import { sql } from 'kysely';

const open = summary => ({ config: { access: 'open' }, schema: { summary } });

export default async function serviceRoutes(app, { ctx }) {
  const { config } = ctx;

  app.get(
    '/health',
    {
      config: { access: 'open', rateLimit: false },
      logLevel: 'warn',
      schema: { summary: 'Answers 200 while the database can be reached' },
    },
    async () => {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok' };
    },
  );

  app.get(
    '/config',
    open('What the app needs to know of this server'),
    async () => ({
      localMode: config.takesFixedCode,
      demo: config.demo,
      publicUrl: config.publicUrl,
      termsUrl: config.termsUrl,
      privacyUrl: config.privacyUrl,
      social: config.social,
      limits: {
        postsPerDay: config.maxPostsPerDay,
        activeListings: config.maxActiveListings,
      },
      rates: ctx.rates,
    }),
  );

  app.get('/openapi.json', open('This document'), async () => app.swagger());
}
