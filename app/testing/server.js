import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SCRIPT = path.join(__dirname, '../../e2e/support/remoteServer.js');
const CLIENT_METHODS = [
  'call',
  'get',
  'getAll',
  'post',
  'put',
  'patch',
  'delete',
  'upload',
  'publish',
];

/** Starts the real server, empty and in local mode, and points the app at it. */
export async function startServer(settings = {}) {
  const child = fork(SCRIPT, [JSON.stringify(settings)], { execArgv: [] });
  const ended = once(child, 'exit');
  const orEnd = promise =>
    Promise.race([
      promise,
      ended.then(() => Promise.reject(new Error('The test server ended.'))),
    ]);

  const [{ url }] = await orEnd(once(child, 'message'));
  process.env.KITEGEAR_SERVER_URL = url;

  const waiting = [];
  child.on('message', reply => waiting[reply.id](reply));
  async function ask(command, ...args) {
    const { result, error } = await orEnd(
      new Promise(resolve =>
        child.send({ id: waiting.push(resolve) - 1, command, args }),
      ),
    );
    if (error) {
      throw new Error(error);
    }
    return result;
  }

  const clientOf = ({ handle, ...account }) => ({
    ...account,
    ...Object.fromEntries(
      CLIENT_METHODS.map(method => [
        method,
        (...args) => ask('client', handle, method, args),
      ]),
    ),
  });

  return {
    url,
    visitor: clientOf({ handle: 0 }),
    signUp: profile => ask('signUp', profile).then(clientOf),
    socialToken: claims => ask('socialToken', claims),
    clock: { advance: ms => ask('advanceClock', ms) },
    runJobs: () => ask('runJobs'),
    restart: changed => ask('restart', changed),
    async close() {
      child.disconnect();
      await ended;
    },
  };
}
