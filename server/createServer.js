import { seedDemo } from './demo/seedDemo.js';
import { JOBS, ROUTES } from './features.js';
import { createFastify, prepareApp } from './http/createApp.js';
import { createJobRunner } from './jobs/runner.js';
import { closeContext, openContext } from './openContext.js';

/** Builds the server, for tests and production alike. `listen` returns its address. */
export async function createServer({
  config,
  clock = { now: Date.now },
  logStream,
}) {
  const app = createFastify(config, logStream);
  const ctx = await openContext({ config, clock, log: app.log });
  const jobs = createJobRunner(ctx, JOBS);
  await prepareApp(app, ctx);
  for (const routes of ROUTES) {
    app.register(routes, { ctx });
  }

  return {
    app,
    ctx,
    jobs,
    async listen() {
      if (config.demo) {
        await seedDemo(ctx);
      }
      const address = await app.listen({
        port: config.port,
        host: config.host,
      });
      config.publicUrl ??= address;
      await jobs.start();
      return address;
    },
    async close() {
      await Promise.all([app.close(), jobs.stop()]);
      await closeContext(ctx);
    },
  };
}
