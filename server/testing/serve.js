// A throwaway local-mode server for tests in other processes. It prints its
// address, and ends on SIGTERM or when the process that forked it goes.
import { startServer } from './harness.js';

const server = await startServer({
  ...process.env,
  PORT: process.env.PORT ?? '0',
});
console.log(server.url);

let closing;
for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) {
  process.once(event, () => {
    closing ??= server.close().then(() => process.exit());
  });
}
