// The test server as a child process. Jest cannot load the server itself, so
// it calls the server's own test harness through this process's channel.
import { startServer } from '../../server/testing/harness.js';
import {
  socialToken,
  trustTestTokens,
} from '../../server/testing/socialTokens.js';

const server = await startServer(JSON.parse(process.argv[2]));
const clients = [server.visitor];

const COMMANDS = {
  async signUp(profile) {
    const client = await server.signUp(profile ?? undefined);
    const { id, email, user, accessToken, refreshToken } = client;
    return {
      handle: clients.push(client) - 1,
      id,
      email,
      user,
      accessToken,
      refreshToken,
    };
  },
  client: (handle, method, args) => clients[handle][method](...args),
  socialToken(claims) {
    trustTestTokens(server);
    return socialToken(claims);
  },
  advanceClock: ms => server.clock.advance(ms),
  runJobs: () => server.runJobs(),
  restart: settings => server.restart(settings),
};

process.on('message', async ({ id, command, args }) => {
  try {
    process.send({ id, result: await COMMANDS[command](...args) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.once('disconnect', () => server.close().then(() => process.exit()));
process.send({ url: server.url });
