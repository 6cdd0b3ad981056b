import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, afterEach, before } from 'node:test';
import { startServer } from '../../server/testing/harness.js';
import { launchChromium } from './chromium.js';
import { storedState } from './storedState.js';

export { drawPhoto, TARIFA } from '../../server/testing/client.js';
export { expectAccessible, screenshot } from './checks.js';

const WEB_DIR =
  process.env.WEB_DIR ?? join(import.meta.dirname, '../../dist/app');
const PHONE = { width: 390, height: 844 };

/** A real server on the built app, and a browser. `settings` are the server's. */
export async function startApp(settings) {
  const server = await startServer({ WEB_DIR, ...settings });
  const browser = await launchChromium();
  const errors = [];

  /** A new phone with the app open at `path`. Further options are Playwright's for a context. */
  async function open({
    user,
    place,
    mode,
    radius,
    path = '',
    dark,
    geolocation,
    ...options
  } = {}) {
    const localStorage = storedState({ user, place, mode, radius });
    const context = await browser.newContext({
      viewport: PHONE,
      locale: 'en-IE',
      colorScheme: dark ? 'dark' : 'light',
      storageState: {
        cookies: [],
        origins: [{ origin: server.url, localStorage }],
      },
      ...(geolocation && {
        geolocation: { latitude: geolocation.lat, longitude: geolocation.lng },
        permissions: ['geolocation'],
      }),
      ...options,
    });
    context.on('weberror', failure => errors.push(failure.error().stack));
    const page = await context.newPage();
    await page.goto(`${server.url}/app/${path.replace(/^\//, '')}`);
    return page;
  }

  return {
    server,
    open,
    /** Closes every phone, and fails if the app threw on any of them. */
    async closePages() {
      await Promise.all(browser.contexts().map(context => context.close()));
      assert.deepEqual(errors.splice(0), []);
    },
    async close() {
      await browser.close();
      await server.close();
    },
  };
}

/** `startApp` for one test file. The result is filled in before its first test. */
export function appUnderTest(settings) {
  const app = {};
  before(async () => Object.assign(app, await startApp(settings)));
  afterEach(() => app.closePages());
  after(() => app.close());
  return app;
}
