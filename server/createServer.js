import { seedDemo } from './demo/seedDemo.js';
import { JOBS, ROUTES } from './features.js';
import { createFastify, prepareApp } from './http/createApp.js';
import { createJobRunner } from './jobs/runner.js';
import { closeContext, openContext } from './openContext.js';
import { explainListenError } from './setupErrors.js';

const DRAINING_TIME = 10_000;

/** Lets requests in flight finish, and cuts off those that take too long. */
async function drain(app) {
  // Node closes only the connections that are idle when the closing begins.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  const cutOff = setTimeout(() => {
    app.log.warn('cutting off the connections that are still open');
    app.server.closeAllConnections();
  }, DRAINING_TIME);
  await app.close();
  clearInterval(sweep);
  clearTimeout(cutOff);
}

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
      const address = await app
        .listen({
          port: config.port,
          host: config.host,
        })
        .catch(error => Promise.reject(explainListenError(error, config)));
      config.publicUrl ??= address;
      await jobs.start();
      return address;
    },
    async close() {
      await Promise.all([drain(app), jobs.stop()]);
      await closeContext(ctx);
    },
  };
}
