// Installs the last commit as an operator would. It needs the npm registry.
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  cp,
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { ROOT } from '../../scripts/programs.js';
import { signUp, TARIFA } from '../../server/testing/client.js';
import { until } from '../../server/testing/until.js';

const TOOLCHAIN =
  /node_modules\/(@?react|metro|@babel|jest|vite|eslint|playwright|hermes)/;
const require = createRequire(import.meta.url);

let scratch, clone, env;

const run = async (cwd, program, ...args) =>
  (
    await promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 })
  ).stdout.trim();

/** Offers the compiled better-sqlite3 to its own installer, which would otherwise compile it three times. */
async function offerPrebuild() {
  const manifest = require.resolve('better-sqlite3/package.json');
  const { platform, arch, versions } = process;
  const name = `better-sqlite3-v${require(manifest).version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  await run(
    dirname(manifest),
    'tar',
    '-czf',
    join(scratch, name),
    'build/Release/better_sqlite3.node',
  );
  env.npm_config_better_sqlite3_local_prebuilds = scratch;
}

before(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'kitegear-package-'));
  clone = join(scratch, 'clone');
  // `npm test` hands this project's settings down, which an operator does not have.
  env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(npm_|DATA_DIR$|DATABASE_URL$)/.test(name),
    ),
  );
  await run(scratch, 'git', 'clone', '--quiet', ROOT, clone);
  await offerPrebuild();
});
after(() => rm(scratch, { recursive: true, force: true }));

async function install(name, source) {
  const folder = join(scratch, name);
  await mkdir(folder);
  await writeFile(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--prefer-offline', '--no-audit', source);
  return folder;
}

async function withLocalServer(cwd, work) {
  // In a group of its own, so that the signal reaches the server behind npx.
  const npx = spawn('npx', ['--no', 'kitegear'], {
    cwd,
    env: { ...env, PORT: '0', DEMO: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const ended = once(npx, 'close');
  let output = '';
  npx.stdout.on('data', text => (output += text));
  try {
    const url = await until('the greeting', () => {
      assert.equal(npx.exitCode, null, output);
      return /running at (\S+)\n/.exec(output)?.[1];
    });
    await work({ url });
  } finally {
    if (npx.exitCode === null) {
      process.kill(-npx.pid);
    }
    await ended;
  }
}

async function assertServes(folder) {
  const lock = JSON.parse(await readFile(join(folder, 'package-lock.json')));
  assert.deepEqual(
    Object.keys(lock.packages).filter(path => TOOLCHAIN.test(path)),
    [],
  );
  const installed = () =>
    readdir(join(folder, 'node_modules/kitegear'), { recursive: true });
  const files = await installed();
  assert.deepEqual(
    files.filter(path => /\.test\.js$|testing/.test(path)),
    [],
  );

  await withLocalServer(folder, async server => {
    const rider = await signUp(server);
    const [script] = /\/app\/assets\/[^"]+\.js/.exec(await rider.get('/'));
    assert.ok((await rider.get(script)).length > 0);
    assert.match(String(await rider.get('/moderation/')), /<script/);
    assert.equal(
      (await rider.get('/places', { q: 'tarifa' })).items[0].name,
      'Tarifa',
    );
    const listing = await rider.publish();
    const [found] = await rider.getAll('/listings', {
      lat: TARIFA.lat,
      lng: TARIFA.lng,
    });
    assert.equal(found.id, listing.id);
    assert.ok((await rider.get(listing.photos[0].url)).length > 0);
    assert.match(String(await rider.get(`/l/${listing.id}`)), /Test kite/);
    assert.match(
      await run(folder, 'npx', '--no', 'kitegear', 'backup', 'copy'),
      /Backed up/,
    );
  });
  assert.ok((await readdir(join(folder, 'data'))).includes('kitegear.sqlite'));
  assert.deepEqual(await installed(), files);
}

test('installed in an empty folder, "npx kitegear" serves the app and the API', async t => {
  await t.test('from a git URL', async () => {
    const folder = await install('from-git', `git+${pathToFileURL(clone)}`);
    // That built the same commit, so packing need not install and build it again.
    await cp(join(folder, 'node_modules/kitegear/dist'), join(clone, 'dist'), {
      recursive: true,
    });
    await assertServes(folder);
  });

  await t.test('from the tarball', async () => {
    const tarball = await run(clone, 'npm', 'pack', '--silent');
    await assertServes(await install('from-tarball', join(clone, tarball)));
  });
});
